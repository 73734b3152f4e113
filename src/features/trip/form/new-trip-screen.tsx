import { planItinerary } from '@marhala/core/planner';
import type { ItineraryItem, TripDetails } from '@marhala/core/trip';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { currentProfile } from '@/features/account';
import { haptics } from '@/platform/haptics';
import { goBack } from '@/ui';
import { savePlan } from '../store/mutations';
import { selectTrip } from '../store/selection';
import { useStrings } from '../strings';
import { useCardStrings } from '../strings/card';
import { NO_FLIGHT_DETAILS } from './flight-fields';
import { PlanSummary } from './plan-summary';
import { TripForm } from './trip-form';

const DEFAULT_DETAILS: TripDetails = {
  arrival: '',
  departure: '',
  meccaNights: 0,
  medinaNights: 0,
  firstCity: 'medina',
  pace: 'standard',
  travellers: 2,
  party: 'both',
  limitedWalking: false,
  ...NO_FLIGHT_DETAILS,
};

/** Keeps its last result, so that saving reuses the plan that the form's summary was made from. */
function createCachedPlanner(tripId: string): (details: TripDetails) => ItineraryItem[] {
  let lastPlan: { details: TripDetails; items: ItineraryItem[] } | undefined;
  return (details) => {
    if (!lastPlan || !shallow(lastPlan.details, details)) {
      lastPlan = { details, items: planItinerary({ ...details, id: tripId, profileId: null }) };
    }
    return lastPlan.items;
  };
}

export function NewTripScreen(): ReactNode {
  const t = useStrings();
  const cardStrings = useCardStrings();
  const { afterSave } = useLocalSearchParams<{ afterSave?: 'back' }>();
  // Fixed for the life of the form, so that a double tap cannot create two trips.
  const [tripId] = useState(randomUUID);
  const [planTrip] = useState(() => createCachedPlanner(tripId));

  function createTrip(details: TripDetails, releaseLeaveGuard: () => void): void {
    const trip = { ...details, id: tripId, profileId: currentProfile()?.id ?? null };
    savePlan(trip, planTrip(details));
    selectTrip(tripId);
    haptics.success();
    releaseLeaveGuard();
    if (afterSave === 'back') goBack('/trip');
    else router.dismissTo('/trip');
  }

  return (
    <TripForm
      title={cardStrings('plan')}
      submitLabel={t('form.create')}
      initialDetails={DEFAULT_DETAILS}
      renderSummary={(details) => <PlanSummary details={details} planTrip={planTrip} />}
      onSubmit={createTrip}
    />
  );
}
