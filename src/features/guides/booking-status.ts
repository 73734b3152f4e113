import type { BookingStatus } from '@marhala/core/guides';
import type { IconName, Tone } from '@/ui';

export const STATUS_APPEARANCE: Record<BookingStatus, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'clock-outline', tone: 'info' },
  accepted: { icon: 'credit-card-clock-outline', tone: 'warning' },
  paid: { icon: 'calendar-check-outline', tone: 'accent' },
  completed: { icon: 'check-all', tone: 'accent' },
  declined: { icon: 'calendar-remove-outline', tone: 'muted' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};
