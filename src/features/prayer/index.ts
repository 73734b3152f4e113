export const NextPrayerHero = (): null => null;
export function usePrayerUpkeep(): void {}
export const useTodayLine = (): string => '';
