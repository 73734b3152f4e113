import type { Coordinates } from '@marhala/core/prayer';
import type { PositionFix } from '@marhala/core/qibla';

export interface DeviceLocation {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to false when access is denied. */
  requestPermission(): Promise<boolean>;
  /**
   * Rejects when location services are off, unless `mayPrompt` lets Android offer to enable them.
   * Without a signal it can stay pending indefinitely.
   */
  getCoordinates(options: { mayPrompt: boolean }): Promise<Coordinates>;
  /** Resolves to a function that removes the listener. */
  watchCoordinates(listener: (coordinates: Coordinates) => void): Promise<() => void>;
  /** Like `watchCoordinates`, but at GPS accuracy and rate. Use it only on a visible screen. */
  watchPositionFix(listener: (fix: PositionFix) => void): Promise<() => void>;
  /** Null on a platform that has no settings page for the app. */
  openSettings: (() => Promise<void>) | null;
}
