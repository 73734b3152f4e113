import { sweepBookings } from '@marhala/functions/bookings/sweep';

const SWEEP_INTERVAL_MS = 15_000;

/** The Functions emulator never fires `onSchedule`, so the launcher runs the sweep on a timer. */
export async function startSweepTimer(): Promise<void> {
  try {
    await sweepBookings(Date.now());
  } catch (error) {
    console.error('sweepBookings failed:', error);
  }
  setTimeout(startSweepTimer, SWEEP_INTERVAL_MS).unref();
}
