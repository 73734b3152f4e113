import { normalizeSearchText } from '../../search';
import type { NameField, ScheduleEntry, SchedulePrayer } from '../schedule';

const MAX_SUGGESTION_COUNT = 5;

interface SuggestionQuery {
  field: NameField;
  prayer: SchedulePrayer;
  /** The current value of the input. */
  text: string;
}

/**
 * Names from `history` that contain `text`, ordered by their frequency at `prayer` and then
 * overall. Imams and reserve imams share one list; muezzins have their own.
 */
export function suggestNames(
  history: readonly ScheduleEntry[],
  { field, prayer, text }: SuggestionQuery,
): string[] {
  const counts = new Map<string, { atPrayer: number; total: number }>();
  for (const entry of history) {
    const names =
      field === 'muezzinName' ? [entry.muezzinName] : [entry.imamName, entry.reserveName];
    for (const name of names.filter(Boolean)) {
      const { atPrayer, total } = counts.get(name) ?? { atPrayer: 0, total: 0 };
      counts.set(name, {
        atPrayer: atPrayer + (entry.prayer === prayer ? 1 : 0),
        total: total + 1,
      });
    }
  }
  const searchText = normalizeSearchText(text);
  return [...counts]
    .filter(([name]) => name !== text.trim() && normalizeSearchText(name).includes(searchText))
    .sort(([, first], [, second]) => second.atPrayer - first.atPrayer || second.total - first.total)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([name]) => name);
}
