import type { Mosque } from '../mosques';

export const UPDATES_COLLECTION = 'haramainUpdates';

export const UPDATE_KINDS = ['crowd', 'door', 'announcement'] as const;
export type UpdateKind = (typeof UPDATE_KINDS)[number];

export const SEVERITIES = ['info', 'notice', 'alert'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** In ascending order. */
export const CROWD_LEVELS = ['low', 'moderate', 'high', 'full'] as const;
export type CrowdLevel = (typeof CROWD_LEVELS)[number];

/** The fields that staff edit. */
export interface UpdateContent {
  mosque: Mosque;
  kind: UpdateKind;
  /** Null unless `kind` is `crowd`. */
  crowdLevel: CrowdLevel | null;
  severity: Severity;
  title: string;
  body: string;
}

/** `haramainUpdates/{id}`. */
export interface HaramainUpdate extends UpdateContent {
  id: string;
  publishedAt: number;
  correctedAt: number | null;
  /** When `severity` first became `alert`. */
  alertedAt: number | null;
}

/** An update is pushed at most once: the first time that it is saved with severity `alert`. */
export function requiresPush(content: UpdateContent, existing: HaramainUpdate | null): boolean {
  return content.severity === 'alert' && !existing?.alertedAt;
}
