import type { DayView } from '@marhala/core/planner';
import { useSelection } from '../store/selection';
import type { Plan } from '../use-plan';
import type { Progress } from './use-progress';

/** The day that the Trip tab shows. Undefined while it shows the overview. */
export function useSelectedDay({ view }: Plan, { activeDay }: Progress): DayView | undefined {
  const pageIndex = useSelection((selection) => selection.pageIndex) ?? activeDay;
  return view.days.find(({ day }) => day === pageIndex);
}
