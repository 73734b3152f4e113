import type { Trip } from '@marhala/core/trip';
import type { ReactNode } from 'react';
import { BookingChecklistRow } from '@/features/guides';
import { InsuranceChecklistRow } from '@/features/insurance';
import { TripScreen } from '@/features/trip';
import { VisaChecklistRow } from '@/features/visa';
import { Divider } from '@/ui';

function ServiceRows({ trip }: { trip: Trip }): ReactNode {
  return (
    <>
      <VisaChecklistRow trip={trip} />
      <Divider />
      <InsuranceChecklistRow trip={trip} />
      <Divider />
      <BookingChecklistRow trip={trip} />
    </>
  );
}

export function TripTabScreen(): ReactNode {
  return <TripScreen ServiceRows={ServiceRows} />;
}
