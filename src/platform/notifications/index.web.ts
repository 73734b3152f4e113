import type { LocalNotifications } from './types';

/** A browser has no foreground notification handler to set. */
export function configureNotifications(): void {}

/** A browser cannot schedule notifications. */
export const localNotifications: LocalNotifications | null = null;
