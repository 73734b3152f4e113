import { buildPlanView } from '@marhala/core/planner';
import type { ItineraryItem, TripDetails } from '@marhala/core/trip';
import { countDays } from '@marhala/core/trip-summary';
import { useEffect, useState, type ReactNode } from 'react';
import { Text } from '@/ui';
import { useStrings } from '../strings';

/** Long enough that repeated taps on a stepper do not each run the planner. */
const PLANNING_DELAY_MS = 300;

interface PlanSummaryProps {
  /** Must be valid, and keep its identity while unchanged. */
  details: TripDetails;
  planTrip(details: TripDetails): ItineraryItem[];
}

/** The size of the plan that the form's current values give. */
export function PlanSummary({ details, planTrip }: PlanSummaryProps): ReactNode {
  const t = useStrings();
  const [result, setResult] = useState<{ details: TripDetails; visitCount: number }>();

  useEffect(() => {
    const timeout = setTimeout(() => {
      const { visitCount } = buildPlanView(details, planTrip(details));
      setResult({ details, visitCount });
    }, PLANNING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [details, planTrip]);

  return (
    <Text variant="label" color="muted" center>
      {t('days', { count: countDays(details) })}
      {result?.details === details && ` · ${t('visits', { count: result.visitCount })}`}
    </Text>
  );
}
