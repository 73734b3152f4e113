import { offsetMinutes } from '@marhala/core/time';

/** Whether the device's clock has the UTC offset of `timeZone` at `instant`. */
export function isDeviceTimeZone(timeZone: string, instant: number): boolean {
  return -new Date(instant).getTimezoneOffset() === offsetMinutes(instant, timeZone);
}
