import type { PlanView } from '@marhala/core/planner';
import type { TripStatus } from '@marhala/core/trip-summary';
import { Fragment, type ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import {
  Badge,
  Button,
  Column,
  COMPACT_FONT_SCALE,
  Hero,
  Icon,
  makeStyles,
  radius,
  Row,
  space,
  Text,
  Touchable,
} from '@/ui';
import { Landmark } from '../art/landmark';
import { PACE_ICONS } from '../icons';
import { selectPage } from '../store/selection';
import { useStrings } from '../strings';
import { useCardStrings } from '../strings/card';
import type { Plan } from '../use-plan';

function Headline({ status }: { status: TripStatus }): ReactNode {
  const t = useStrings();
  const cardStrings = useCardStrings();
  if (status.phase === 'before') {
    return (
      <Row accessible gap="sm" align="baseline" wrap>
        <Text variant="display" color="onHero">
          {status.daysUntil}
        </Text>
        <Text variant="title" color="onHero">
          {cardStrings('daysToGo', { count: status.daysUntil })}
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="headline" color="onHero">
      {status.phase === 'during' ? cardStrings('dayOf', status) : t('overview.completed')}
    </Text>
  );
}

function StayTile({ stay }: { stay: PlanView['stays'][number] }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Touchable label={null} onPress={() => selectPage(stay.firstDay)} style={styles.stay}>
      <Landmark city={stay.city} size={68} />
      <Text
        variant="heading"
        color="onHero"
        center
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.cityName}
      >
        {common(`city.${stay.city}`)}
      </Text>
      <Text variant="label" color="heroGold" center>
        {t('nights', { count: stay.nights })}
      </Text>
      <Text variant="caption" color="onHeroSoft" center>
        {format.date(stay.firstDate, 'short')} – {format.date(stay.lastDate, 'short')}
      </Text>
    </Touchable>
  );
}

export function TripHero({ plan, status }: { plan: Plan; status: TripStatus }): ReactNode {
  const t = useStrings();
  const cardStrings = useCardStrings();
  const { trip, view } = plan;
  return (
    <Hero>
      <Column gap={0}>
        <Text variant="eyebrow" color="heroGold">
          {cardStrings('yourUmrah')}
        </Text>
        <Headline status={status} />
      </Column>
      <Row gap="xxs" align="stretch">
        {view.stays.map((stay, index) => (
          <Fragment key={stay.city}>
            {index > 0 && (
              <Column gap={0} justify="center">
                <Icon name={trip.transport === 'train' ? 'train' : 'bus'} color="heroGold" />
                <Icon name="arrow-right-thin" color="heroGold" />
              </Column>
            )}
            <StayTile stay={stay} />
          </Fragment>
        ))}
      </Row>
      <Row gap="xs" justify="center" wrap>
        <Badge tone="glass" icon={PACE_ICONS[trip.pace]} label={t(`pace.${trip.pace}`)} />
        <Badge
          tone="glass"
          icon="map-marker-outline"
          label={t('visits', { count: view.visitCount })}
        />
        <Badge
          tone="glass"
          icon={trip.limitedWalking ? 'wheelchair-accessibility' : 'account-multiple-outline'}
          label={t('travellers', { count: trip.travellers })}
        />
      </Row>
      {status.phase === 'during' && (
        <Button variant="glass" label={t('overview.openToday')} onPress={() => selectPage(null)} />
      )}
    </Hero>
  );
}

const useStyles = makeStyles(({ color }) => ({
  // The top radii draw an arch.
  stay: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.md,
    borderTopStartRadius: 3 * radius.xl,
    borderTopEndRadius: 3 * radius.xl,
    borderWidth: 1,
    borderColor: color.heroGlass,
    backgroundColor: color.heroShade,
  },
  cityName: { marginTop: space.xs },
}));
