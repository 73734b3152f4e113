import type { ReactNode } from 'react';
import type { ServiceRowsComponent } from '../overview/checklist';
import { useDisplayedTrip } from '../store/use-trips';
import { PlanScreen } from './plan-screen';
import { WelcomeScreen } from './welcome-screen';

export function TripScreen({ ServiceRows }: { ServiceRows: ServiceRowsComponent }): ReactNode {
  const trip = useDisplayedTrip();
  return trip ? (
    <PlanScreen key={trip.id} trip={trip} ServiceRows={ServiceRows} />
  ) : (
    <WelcomeScreen />
  );
}
