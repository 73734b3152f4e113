import type { Mosque } from '../../mosques';
import { normalizeSearchText } from '../../search';
import type { NameField, SchedulePrayer } from '../schedule';

// Every list covers English, Malay and Indonesian, in the form that `tokenize` returns.

const PRAYER_ALIASES: Record<SchedulePrayer, string[]> = {
  fajr: ['fajr', 'fajar', 'subuh', 'shubuh', 'subh'],
  dhuhr: [
    'dhuhr',
    'duhr',
    'zuhr',
    'dhuhur',
    'duhur',
    'dzuhur',
    'zhuhur',
    'zuhur',
    'zohor',
    'lohor',
  ],
  jumuah: [
    'jumuah',
    'jumua',
    'jummah',
    'jumah',
    'jumma',
    'juma',
    'jumaah',
    'jumaat',
    'jumat',
    'friday',
  ],
  asr: ['asr', 'asar', 'ashar', 'ashr'],
  maghrib: ['maghrib', 'magrib', 'maghreb'],
  isha: ['isha', 'ishaa', 'esha', 'isyak', 'isya'],
  taraweeh: ['taraweeh', 'taraweh', 'tarawih', 'terawih', 'teraweh'],
};

const NAME_FIELD_ALIASES: Record<NameField, string[]> = {
  imamName: ['imam', 'imams', 'khatib', 'khateeb', 'khotib', 'name', 'nama'],
  reserveName: [
    'reserve',
    'backup',
    'substitute',
    'standby',
    'simpanan',
    'ganti',
    'gantian',
    'pengganti',
    'cadangan',
    'badal',
  ],
  muezzinName: [
    'muezzin',
    'muezin',
    'muazzin',
    'muazin',
    'muadzin',
    'muadhin',
    'muadhdhin',
    'bilal',
  ],
};

const HEADING_ALIASES = {
  ignored: [
    'no',
    'bil',
    'nomor',
    'id',
    'hijri',
    'hijrah',
    'hijriah',
    'hijriyah',
    'time',
    'masa',
    'jam',
    'pukul',
    'note',
    'notes',
    'remark',
    'remarks',
    'comment',
    'comments',
    'nota',
    'catatan',
    'keterangan',
    'ket',
  ],
  day: ['date', 'dates', 'day', 'days', 'weekday', 'tarikh', 'tanggal', 'tgl', 'hari'],
  mosque: ['mosque', 'masjid'],
  prayer: ['prayer', 'prayers', 'salah', 'salat', 'solat', 'shalat', 'sholat', 'waktu'],
};

const MOSQUE_ALIASES: Record<Mosque, string[]> = {
  masjid_al_haram: ['haram', 'masjidilharam', 'makkah', 'mecca', 'mekah', 'mekkah'],
  masjid_nabawi: ['nabawi', 'prophets', 'madinah', 'medina', 'madina'],
};

export type Heading =
  | { kind: keyof typeof HEADING_ALIASES }
  /** `prayer` is undefined when each record names its own prayer. */
  | { kind: 'name'; field: NameField; prayer: SchedulePrayer | undefined };

/** Splits `text` into lowercase words and numbers, without diacritics or apostrophes. */
export function tokenize(text: string): string[] {
  return text
    .split(/[\s/\\|&+_.,:;()–—-]+|(\d+)/)
    .map((token) => normalizeSearchText(token ?? ''))
    .filter(Boolean);
}

function matchAliases<Key extends string>(aliases: Record<Key, string[]>, text: string): Key[] {
  // The second pass splits camelCase, as in the heading `imamName`.
  const tokens = [...tokenize(text), ...tokenize(text.replace(/([a-z])([A-Z])/g, '$1 $2'))];
  return (Object.keys(aliases) as Key[]).filter((key) =>
    aliases[key].some((alias) => tokens.includes(alias)),
  );
}

/** Undefined unless `text` names exactly one prayer. "Dhuhr / Jumu'ah" parses as `dhuhr`. */
export function parsePrayer(text: string): SchedulePrayer | undefined {
  const matches = matchAliases(PRAYER_ALIASES, text);
  const prayers = matches.filter((prayer) => prayer !== 'jumuah' || !matches.includes('dhuhr'));
  return prayers.length === 1 ? prayers[0] : undefined;
}

/** Undefined unless `text` names exactly one mosque. */
export function parseMosque(text: string): Mosque | undefined {
  const mosques = matchAliases(MOSQUE_ALIASES, text);
  return mosques.length === 1 ? mosques[0] : undefined;
}

/** Undefined for an unknown or ambiguous heading. */
export function parseHeading(text: string): Heading | undefined {
  if (text === '#') return { kind: 'ignored' };
  const [kind] = matchAliases(HEADING_ALIASES, text);
  if (kind && kind !== 'prayer') return { kind };

  const prayer = parsePrayer(text);
  const fields = matchAliases(NAME_FIELD_ALIASES, text);
  const mentionsImam = /imam|kh[ao]t(i|ee)b/i.test(text);
  if (fields.includes('muezzinName') && (mentionsImam || fields.includes('reserveName'))) {
    return undefined;
  }
  // The last match is the most specific: "Reserve imam" matches `imamName` and `reserveName`.
  const field = fields.at(-1) ?? 'imamName';
  if (prayer || mentionsImam || field !== 'imamName') return { kind: 'name', field, prayer };
  if (kind) return { kind };
  return fields.length > 0 ? { kind: 'name', field, prayer } : undefined;
}
