import type { QiblaDirection } from '@marhala/core/qibla';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHeading } from '@/platform/heading';
import { useFormat, type Format } from '@/platform/i18n';
import {
  Banner,
  Card,
  Column,
  GroupedList,
  Hero,
  Kaaba,
  ListRow,
  Row,
  Skeleton,
  space,
  Text,
} from '@/ui';
import { Compass } from './compass';
import { useStrings } from './strings';

function formatBearing(bearing: number): string {
  return `${Math.round(bearing) % 360}°`;
}

function formatDistance(distanceKm: number, format: Format): string {
  return `${format.number(distanceKm, distanceKm < 10 ? 1 : 0)} km`;
}

function StatCard({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card style={styles.statCard}>
      <Text variant="detail" color="muted" center>
        {label}
      </Text>
      <Text variant="title" center>
        {value}
      </Text>
    </Card>
  );
}

function BearingOnlyView({ bearing, distanceKm }: QiblaDirection): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <>
      <Hero style={styles.bearingHero}>
        <Kaaba size={104} />
        <Column gap={0}>
          <Text variant="eyebrow" color="heroGold" center>
            {t('bearing')}
          </Text>
          <Text variant="giant" color="onHero" center maxFontSizeMultiplier={1}>
            {formatBearing(bearing)}
          </Text>
          <Text variant="reading" color="onHeroSoft" center>
            {t('fromNorth')}
          </Text>
        </Column>
      </Hero>
      <GroupedList>
        <ListRow
          icon="map-marker-distance"
          title={t('distance')}
          value={formatDistance(distanceKm, format)}
        />
      </GroupedList>
      <Banner
        icon="compass-off-outline"
        title={t('noCompass.title')}
        message={t('noCompass.message')}
      />
    </>
  );
}

/** Shows the live compass, or only the bearing on a device without one. */
export function DirectionView({ direction }: { direction: QiblaDirection }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const heading = useHeading();
  if (heading === undefined) return <Skeleton />;
  if (heading === null) return <BearingOnlyView {...direction} />;
  return (
    <>
      <Compass bearing={direction.bearing} heading={heading} />
      <Row align="stretch" wrap>
        <StatCard label={t('bearing')} value={formatBearing(direction.bearing)} />
        <StatCard label={t('distance')} value={formatDistance(direction.distanceKm, format)} />
      </Row>
      <Text variant="detail" color="muted" center>
        {t('hint')}
      </Text>
      {!heading.isTrueNorth && <Banner icon="magnet" message={t('magneticNorth')} />}
    </>
  );
}

const styles = StyleSheet.create({
  bearingHero: { alignItems: 'center', gap: space.xl, paddingVertical: space.xxl },
  statCard: { flexGrow: 1, minWidth: '45%', gap: space.xxs, paddingHorizontal: space.sm },
});
