export const TripCard = (): null => null;
export function useTripSync(): void {}
