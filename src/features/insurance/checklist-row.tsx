import { getRemainingPeriod } from '@marhala/core/insurance';
import { HOUR_MS } from '@marhala/core/time';
import type { Trip } from '@marhala/core/trip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { ListRow, type Tone } from '@/ui';
import { describePolicy } from './activity';
import { useOwnPolicies } from './queries';
import { useStrings } from './strings';

function useCoverStatus(trip: Trip): { label: string; tone: Tone } {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(HOUR_MS);
  const { data = [] } = useOwnPolicies();
  const policies = data.filter(({ tripId }) => tripId === trip.id);
  const paidPolicies = policies.filter(({ paymentStatus }) => paymentStatus === 'paid');
  const latestPolicy = paidPolicies[0] ?? policies[0];
  if (!latestPolicy) return { label: t('checklist.none'), tone: 'muted' };
  const { status } = describePolicy(latestPolicy, language, now);
  if (paidPolicies.length === 0) return status;

  const remainingPeriod = getRemainingPeriod(trip, now);
  const coveredCount = paidPolicies
    .filter(
      ({ startDate, endDate }) =>
        startDate <= remainingPeriod.startDate && endDate >= remainingPeriod.endDate,
    )
    .flatMap(({ travellerNames }) => travellerNames).length;
  if (coveredCount === 0) {
    const dates = format.dateRange(latestPolicy.startDate, latestPolicy.endDate);
    return { label: t('checklist.datesDiffer', { dates }), tone: 'warning' };
  }
  if (coveredCount < trip.travellers) {
    const counts = { covered: coveredCount, count: trip.travellers };
    return { label: t('checklist.travellersDiffer', counts), tone: 'warning' };
  }
  return status;
}

export function InsuranceChecklistRow({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const { label, tone } = useCoverStatus(trip);
  return (
    <ListRow
      icon="shield-check-outline"
      tone={tone}
      title={t('title')}
      detail={label}
      onPress={() => router.navigate('/insurance')}
    />
  );
}
