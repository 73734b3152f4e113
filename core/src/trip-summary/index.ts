// Home imports this module at start-up. It imports single files of ../trip, because that
// module's index also loads zod and the Hijri calendar.
export { countDays, getDayDate } from '../trip/days';
export * from './progress';
export { getItemTitle, getPlaceName } from './titles';
