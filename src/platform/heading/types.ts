export interface Heading {
  /** Direction of the device's top edge, clockwise from north, in [0, 360). */
  degrees: number;
  /** False when `degrees` is measured from magnetic north. */
  isTrueNorth: boolean;
  needsCalibration: boolean;
}

/** Receives `null` when the device has no working compass. */
export type HeadingListener = (heading: Heading | null) => void;

export interface HeadingSubscription {
  remove(): void;
}
