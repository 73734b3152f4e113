import type { GradientName, IconName } from '@/ui';
import { getDua, type Dua, type DuaId } from './content';

interface Category {
  icon: IconName;
  gradient: GradientName;
  /** In recitation order. */
  duas: Dua[];
}

function getDuas(...ids: DuaId[]): Dua[] {
  return ids.map(getDua);
}

const LAST_THREE_SURAHS = getDuas('ikhlas', 'falaq', 'nas');
const TWICE_DAILY_DUAS = getDuas(
  'sayyid-istighfar',
  'afini',
  'afw-afiyah',
  'alim-al-ghayb',
  'bismillah-la-yadurr',
  'raditu',
  'ya-hayyu',
);

export const CATEGORIES = {
  umrah: {
    icon: 'rotate-left',
    gradient: 'green',
    duas: getDuas(
      'talbiyah',
      'black-stone',
      'yemeni-corner',
      'maqam-ibrahim',
      'safa-verse',
      'safa-begin',
      'safa-marwah-dhikr',
    ),
  },
  travel: {
    icon: 'airplane',
    gradient: 'steel',
    duas: getDuas(
      'traveller-to-resident',
      'resident-to-traveller',
      'leave-home',
      'vehicle',
      'travel',
      'enter-town',
      'lodging',
      'travel-return',
    ),
  },
  madinah: { icon: 'palm-tree', gradient: 'teal', duas: getDuas('salawat-ibrahimiyyah', 'graves') },
  sacrifice: { icon: 'sheep', gradient: 'amber', duas: getDuas('slaughter') },
  morning: {
    icon: 'weather-sunset-up',
    gradient: 'amber',
    duas: [
      getDua('ayat-al-kursi'),
      ...LAST_THREE_SURAHS,
      ...getDuas('morning-mulk', 'morning-bika'),
      ...TWICE_DAILY_DUAS,
      ...getDuas('morning-fitrah', 'subhanallah-bihamdih', 'tahlil-ten', 'morning-adada-khalqih'),
    ],
  },
  evening: {
    icon: 'weather-night',
    gradient: 'violet',
    duas: [
      getDua('ayat-al-kursi'),
      ...LAST_THREE_SURAHS,
      ...getDuas('evening-mulk', 'evening-bika'),
      ...TWICE_DAILY_DUAS,
      ...getDuas('evening-fitrah', 'subhanallah-bihamdih', 'tahlil-ten', 'evening-kalimat'),
    ],
  },
  'after-prayer': {
    icon: 'star-crescent',
    gradient: 'accent',
    duas: [
      ...getDuas('prayer-istighfar', 'prayer-salam', 'prayer-la-mania', 'prayer-mukhlisin'),
      ...getDuas('prayer-tasbih', 'prayer-tahmid', 'prayer-takbir', 'prayer-tahlil'),
      getDua('ayat-al-kursi'),
      // These are recited three times in the morning and evening, but once after a prayer.
      ...LAST_THREE_SURAHS.map((dua) => ({ ...dua, repeatCount: 1 })),
      getDua('prayer-fajr-knowledge'),
    ],
  },
  daily: {
    icon: 'home-heart',
    gradient: 'blue',
    duas: getDuas(
      'waking',
      'after-meal',
      'iftar',
      'ease',
      'worry',
      'distress',
      'visit-sick',
      'end-gathering',
      'istighfar-100',
      'sleep',
    ),
  },
  wudu: {
    icon: 'water-outline',
    gradient: 'steel',
    duas: getDuas('wudu-before', 'wudu-after-shahadah', 'wudu-after-tawwabin', 'wudu-after-tasbih'),
  },
  mosque: {
    icon: 'mosque',
    gradient: 'teal',
    duas: getDuas('mosque-enter-refuge', 'mosque-enter', 'mosque-leave'),
  },
} satisfies Record<string, Category>;

export type CategoryId = keyof typeof CATEGORIES;
/** A sequence of duas that the counter moves through. */
export type SetId = CategoryId | 'favourites';

export const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];

export function isSetId(value: string): value is SetId {
  return value === 'favourites' || CATEGORY_IDS.includes(value as CategoryId);
}

/** Returns the set to suggest at `hour` (0 to 23) of the device's clock. */
export function getSuggestedCategoryId(hour: number): CategoryId {
  if (hour >= 4 && hour < 12) return 'morning';
  if (hour >= 15 && hour < 21) return 'evening';
  return 'after-prayer';
}
