export { CurrentAndNext } from './current-and-next';
export { loadSortableList as preloadData, ReorderScreen } from './editing/reorder-screen';
export { ChangeTripScreen } from './form/change-trip-screen';
export { NewTripScreen } from './form/new-trip-screen';
export { TripScreen } from './plan/trip-screen';
export { TripsScreen } from './trips-screen';
