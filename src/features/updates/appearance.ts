import type { CrowdLevel, Severity, UpdateKind } from '@marhala/core/updates';
import type { IconName, Tone } from '@/ui';

export const KIND_ICONS: Record<UpdateKind, IconName> = {
  crowd: 'account-group-outline',
  door: 'door-closed-lock',
  announcement: 'bullhorn-outline',
};

export const SEVERITY_STYLES: Record<Severity, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-outline', tone: 'info' },
  notice: { icon: 'alert-outline', tone: 'warning' },
  alert: { icon: 'alert-octagon', tone: 'danger' },
};

export const CROWD_TONES: Record<CrowdLevel, Tone> = {
  low: 'accent',
  moderate: 'gold',
  high: 'warning',
  full: 'danger',
};
