import type { AuditEntry } from '@marhala/core/audit';
import { getWeekEnd, SCHEDULES_COLLECTION } from '@marhala/core/imams';
import { isMosque } from '@marhala/core/mosques';
import { UPDATES_COLLECTION } from '@marhala/core/updates';
import { useLiveDoc } from '@/platform/backend';
import { useCommon, useFormat } from '@/platform/i18n';

/** For each audited collection, where the document with the same id stores a readable name. */
const NAME_SOURCES: Record<string, { path: string; field: string } | undefined> = {
  profiles: { path: 'profiles', field: 'displayName' },
  mutawwifs: { path: 'profiles', field: 'displayName' },
  causes: { path: 'causes', field: 'title' },
  [UPDATES_COLLECTION]: { path: UPDATES_COLLECTION, field: 'title' },
};

/** Entries store only ids, so names are resolved on display. Undefined if the target has none. */
export function useTargetName({ collection, targetId }: AuditEntry): string | undefined {
  const common = useCommon();
  const format = useFormat();
  const source = NAME_SOURCES[collection];
  const target = useLiveDoc<Record<string, string>>(
    source && targetId ? `${source.path}/${targetId}` : null,
  );
  if (source) return target.data?.[source.field];

  const [, mosque, weekStart] = targetId?.match(/^(\w+)_([\d-]+)$/) ?? [];
  if (collection !== SCHEDULES_COLLECTION || !isMosque(mosque) || !weekStart) return undefined;
  return `${common(`mosque.${mosque}`)}, ${format.dateRange(weekStart, getWeekEnd(weekStart))}`;
}
