import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ImpactCard } from '@/features/giving';
import { BookingsWaitingCard } from '@/features/guides';
import { NextPrayerHero, useTodayLine } from '@/features/prayer';
import { TripCard } from '@/features/trip';
import { LatestUpdateCard } from '@/features/updates';
import { VisaWaitingCard } from '@/features/visa';
import { IconButton, Screen, Section, Tile, TileGrid, useIsFirstFrame } from '@/ui';
import { AREAS } from './areas';
import { useStrings } from './strings';

function BelowTheHero(): ReactNode {
  const t = useStrings();
  return (
    <>
      <BookingsWaitingCard />
      <VisaWaitingCard />
      <TripCard />
      <LatestUpdateCard />
      {AREAS.map(({ group, tiles }) => (
        <Section key={group} title={t(`group.${group}`)}>
          {group === 'giving' && <ImpactCard />}
          <TileGrid>
            {tiles.map(({ key, href, ...look }) => (
              <Tile
                key={key}
                {...look}
                title={t(`${key}.title`)}
                detail={t(`${key}.detail`)}
                onPress={() => router.navigate(href)}
              />
            ))}
          </TileGrid>
        </Section>
      ))}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const t = useStrings();
  // The next prayer is what most people open the app for, so it is drawn a frame ahead.
  const isFirstFrame = useIsFirstFrame();
  return (
    <Screen
      tab
      wash
      title="Marhala"
      subtitle={useTodayLine()}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <NextPrayerHero />
      {!isFirstFrame && <BelowTheHero />}
    </Screen>
  );
}
