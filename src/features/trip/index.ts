export { useCurrentTrip, useTrips } from './store/use-trips';
export { useTripSync } from './sync/trip-sync';
export { TripRequired } from './trip-required';
export const TripCard = (): null => null;
export { TripScreen } from './lazy-views';
