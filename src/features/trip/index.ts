export { TripScreen } from './lazy-views';
export { useCurrentTrip, useTrips } from './store/use-trips';
export { useTripSync } from './sync/trip-sync';
export { TripCard } from './trip-card';
export { TripRequired } from './trip-required';
