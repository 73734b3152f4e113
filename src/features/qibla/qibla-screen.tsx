import type { Place } from '@marhala/core/prayer';
import { resolveQibla } from '@marhala/core/qibla';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pickPlace, PlaceRequired, usePlace } from '@/features/prayer';
import { useCommon } from '@/platform/i18n';
import { deviceLocation } from '@/platform/location';
import { Button, Column, Hero, IconButton, Kaaba, Screen, space, Text } from '@/ui';
import { DirectionView } from './direction-view';
import { useStrings } from './strings';
import { usePositionFix } from './use-position-fix';

function QiblaView({ place }: { place: Place }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const qibla = resolveQibla(place, usePositionFix(place));
  if (qibla.kind === 'direction') {
    // The key restarts the sensor, which gains true north if the new place came with a permission.
    return <DirectionView key={`${place.latitude},${place.longitude}`} direction={qibla} />;
  }
  return (
    <>
      <Hero style={styles.hero}>
        <Kaaba size={160} />
        <Text role="heading" aria-level={2} variant="headline" color="onHero" center>
          {t('faceKaaba')}
        </Text>
        <Text variant="reading" color="onHeroSoft" center>
          {t(qibla.kind)}
        </Text>
      </Hero>
      {qibla.kind === 'positionTooCoarse' && (
        <Column gap="sm">
          <Button icon="crosshairs-gps" label={t('useLocation')} onPress={pickPlace} />
          {deviceLocation.openSettings && (
            <Button
              variant="text"
              label={common('action.openSettings')}
              onPress={deviceLocation.openSettings}
            />
          )}
        </Column>
      )}
    </>
  );
}

export function QiblaScreen(): ReactNode {
  const t = useStrings();
  const placeName = usePlace()?.name;
  return (
    <Screen
      wash
      title={t('title')}
      subtitle={placeName}
      actions={
        <IconButton
          variant="tonal"
          icon="map-marker-outline"
          label={t('changePlace')}
          onPress={pickPlace}
        />
      }
    >
      <PlaceRequired>{(place) => <QiblaView place={place} />}</PlaceRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: space.xxl } });
