export const NextPrayerHero = (): null => null;
export function usePrayerBackgroundTasks(): void {}
export const useTodayLine = (): string => '';
