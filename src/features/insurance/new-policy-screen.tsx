import type { ReactNode } from 'react';
import { LiveContent } from '@/features/account';
import { TripRequired, useCurrentTrip } from '@/features/trip';
import { Screen, StateView } from '@/ui';
import { PolicyForm } from './policy-form';
import { usePlans } from './queries';
import { useStrings } from './strings';

export function NewPolicyScreen(): ReactNode {
  const t = useStrings();
  const trip = useCurrentTrip();
  const plans = usePlans();
  const activePlans = plans.data?.filter(({ active }) => active) ?? [];
  if (trip && activePlans.length > 0) return <PolicyForm trip={trip} plans={activePlans} />;
  return (
    <Screen title={t('plans.title')} parent="/insurance">
      {trip ? (
        <LiveContent live={plans}>
          {() => (
            <StateView
              icon="shield-off-outline"
              title={t('plans.empty')}
              message={t('plans.emptyHelp')}
            />
          )}
        </LiveContent>
      ) : (
        <TripRequired />
      )}
    </Screen>
  );
}
