import type { TripDetails } from '@marhala/core/trip';
import { previewTripChange } from '@marhala/core/trip-edits';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { goBack, Screen } from '@/ui';
import { showUndoToast } from '../editing/apply-edit';
import { savePlan } from '../store/mutations';
import { selectTrip } from '../store/selection';
import type { SavedTrip } from '../store/stores';
import { useDisplayedTrip } from '../store/use-trips';
import { useStrings } from '../strings';
import { TripRequired } from '../trip-required';
import { useItems } from '../use-plan';
import { ChangePreviewSheet } from './change-preview-sheet';
import { TripForm } from './trip-form';

interface Submission {
  details: TripDetails;
  releaseLeaveGuard(): void;
}

function ChangeTripForm({ trip }: { trip: SavedTrip }): ReactNode {
  const t = useStrings();
  const { section } = useLocalSearchParams<{ section?: 'flights' }>();
  const items = useItems(trip);
  const [submission, setSubmission] = useState<Submission | null>(null);
  // Derived from `items`, so that an edit that syncs while the preview is open is included.
  const change = useMemo(
    () => submission && previewTripChange(trip, items, submission.details),
    [trip, items, submission],
  );

  function applyChange(): void {
    if (!submission || !change) return;
    setSubmission(null);
    savePlan(change.trip, change.items);
    selectTrip(trip.id);
    showUndoToast(trip.id, t('result.tripChanged'));
    submission.releaseLeaveGuard();
    goBack('/trip');
  }

  return (
    <>
      <TripForm
        title={t('form.changeTitle')}
        submitLabel={t('form.preview')}
        initialDetails={trip}
        showsFlightsFirst={section === 'flights'}
        onSubmit={(details, releaseLeaveGuard) => setSubmission({ details, releaseLeaveGuard })}
      />
      {change && (
        <ChangePreviewSheet
          change={change}
          onApply={applyChange}
          onClose={() => setSubmission(null)}
        />
      )}
    </>
  );
}

export function ChangeTripScreen(): ReactNode {
  const t = useStrings();
  const trip = useDisplayedTrip();
  if (trip) return <ChangeTripForm key={trip.id} trip={trip} />;
  return (
    <Screen title={t('form.changeTitle')} parent="/trip">
      <TripRequired message={t('welcome.message')} />
    </Screen>
  );
}
