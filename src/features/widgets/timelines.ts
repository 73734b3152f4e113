import { listUpcomingPrayers, PRAYERS } from '@marhala/core/prayer';
import { formatReference, getJuzNumber, getPageNumber, getSurah } from '@marhala/core/quran';
import { clockIn, dateIn } from '@marhala/core/time';
import { getPlace, getPrayerName, getPrayerSettings } from '@/features/prayer';
import { getReaderPath, useQuranStore } from '@/features/quran';
import { commonIn, currentLanguage, formatIn } from '@/platform/i18n';
import { getStrings } from './strings';
import type { TimelineEntry, WidgetContent, WidgetName } from './types';

const TIMELINE_DAYS = 14;
const FOLLOWING_PRAYER_COUNT = PRAYERS.length - 1;

/** `path` starts with a slash: `/prayer` becomes `marhala://prayer`. */
function createAppUrl(path: string): string {
  return `marhala:/${path}`;
}

function createPrayerTimeline(now: number): TimelineEntry[] {
  const t = getStrings(currentLanguage());
  const format = formatIn(currentLanguage());
  const baseContent = { eyebrow: t('nextPrayer'), url: createAppUrl('/prayer') };
  const createPrompt = (reason: 'choosePlace' | 'expired'): WidgetContent => ({
    ...baseContent,
    title: t(reason),
    value: '',
    detail: t(`${reason}Help`),
    rows: [],
  });

  const place = getPlace();
  if (!place) return [{ startsAt: now, content: createPrompt('choosePlace') }];

  const entryCount = TIMELINE_DAYS * PRAYERS.length;
  const eventCount = entryCount + FOLLOWING_PRAYER_COUNT;
  const events = listUpcomingPrayers(place, now, eventCount, getPrayerSettings());
  const rows = events.map(({ prayer, date, startsAt }) => ({
    label: getPrayerName(prayer, date),
    value: clockIn(startsAt, place.timeZone),
  }));

  const contents = events.slice(0, entryCount).map(({ startsAt }, index): WidgetContent => ({
    ...baseContent,
    title: rows[index]!.label,
    value: rows[index]!.value,
    detail: `${format.date(dateIn(startsAt, place.timeZone), 'weekdayShort')}\n${place.name}`,
    rows: rows.slice(index + 1, index + 1 + FOLLOWING_PRAYER_COUNT),
  }));
  // Each entry starts when the previous entry's prayer does.
  return [...contents, createPrompt('expired')].map((content, index) => ({
    startsAt: events[index - 1]?.startsAt ?? now,
    content,
  }));
}

function createLastReadContent(): WidgetContent {
  const t = getStrings(currentLanguage());
  const { lastRead } = useQuranStore.getState();
  if (!lastRead) {
    return {
      eyebrow: commonIn(currentLanguage())('tab.quran'),
      title: t('startReading'),
      value: '',
      detail: getSurah(1).name,
      rows: [],
      url: createAppUrl(getReaderPath({ surah: 1, ayah: 1 })),
    };
  }
  const surah = getSurah(lastRead.surah);
  return {
    eyebrow: t('lastRead'),
    title: surah.name,
    value: formatReference(lastRead),
    detail: t('continueReading'),
    rows: [
      { label: t('ayah'), value: `${lastRead.ayah}/${surah.ayahCount}` },
      { label: t('juz'), value: String(getJuzNumber(lastRead)) },
      { label: t('page'), value: String(getPageNumber(lastRead)) },
    ],
    url: createAppUrl(getReaderPath(lastRead)),
  };
}

/** Returns what `widgetName` shows from `now` on, given the saved state. It is never empty. */
export function createTimeline(widgetName: WidgetName, now: number): TimelineEntry[] {
  if (widgetName === 'NextPrayer') return createPrayerTimeline(now);
  return [{ startsAt: now, content: createLastReadContent() }];
}
