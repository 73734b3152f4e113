import { HOUR_MS } from '@marhala/core/time';
import { resolveTrip, type Trip } from '@marhala/core/trip';
import { getTripStatus } from '@marhala/core/trip-summary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import {
  Button,
  Column,
  GroupedList,
  IconButton,
  ListRow,
  Row,
  Screen,
  Section,
  StateView,
} from '@/ui';
import { Landmark } from './art/landmark';
import { confirmAndDeleteTrip } from './confirm-trip-deletion';
import { formatStays } from './format-stays';
import { selectTrip } from './store/selection';
import { useTrips } from './store/use-trips';
import { useStrings } from './strings';
import { useCardStrings } from './strings/card';

const PHASES = ['during', 'before', 'after'] as const;

function TripRow({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const dates = useFormat().dateRange(trip.arrival, trip.departure);

  function openTrip(): void {
    selectTrip(trip.id);
    router.dismissTo('/trip');
  }

  return (
    <Row gap={0}>
      <Column grow>
        <ListRow
          leading={<Landmark city={resolveTrip(trip).firstCity} size={48} />}
          title={dates}
          detail={formatStays(trip, language).join('\n')}
          trailing={false}
          onPress={openTrip}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('trips.deleteNamed', { dates })}
        onPress={() => confirmAndDeleteTrip(trip)}
      />
    </Row>
  );
}

export function TripsScreen(): ReactNode {
  const t = useStrings();
  const cardStrings = useCardStrings();
  const trips = useTrips();
  const now = useNow(HOUR_MS);
  const sections = PHASES.map((phase) => ({
    phase,
    phaseTrips: trips.filter((trip) => getTripStatus(trip, now).phase === phase),
  })).filter(({ phaseTrips }) => phaseTrips.length > 0);
  return (
    <Screen
      title={t('trips.title')}
      parent="/trip"
      footer={
        <Button
          icon="plus"
          label={trips.length > 0 ? t('trips.planAnother') : cardStrings('plan')}
          onPress={() => router.push('/trip/new')}
        />
      }
    >
      {trips.length === 0 && (
        <StateView
          icon="bag-suitcase-outline"
          title={t('trips.empty')}
          message={t('welcome.message')}
        />
      )}
      {sections.map(({ phase, phaseTrips }) => (
        <Section key={phase} title={t(`trips.${phase}`)}>
          <GroupedList>
            {phaseTrips.map((trip) => (
              <TripRow key={trip.id} trip={trip} />
            ))}
          </GroupedList>
        </Section>
      ))}
    </Screen>
  );
}
