import {
  addWeeks,
  getScheduleId,
  getWeekStart,
  listMosquePrayers,
  SCHEDULE_PRAYERS,
  SCHEDULES_COLLECTION,
  type ImamSchedule,
} from '@marhala/core/imams';
import { MOSQUES, type Mosque } from '@marhala/core/mosques';
import { addDays, eachDate, getSaudiDate } from '@marhala/core/time';
import { db } from '@marhala/functions/lib/database';

const SAMPLE_NAMES: Record<Mosque, { imams: string[]; muezzins: string[] }> = {
  masjid_al_haram: {
    imams: ['Idris', 'Harun', 'Yunus', 'Ilyas', 'Zakaria', 'Luqman'],
    muezzins: ['Anas', 'Jabir', 'Tamim'],
  },
  masjid_nabawi: {
    imams: ['Dawud', 'Ayyub', 'Yahya', 'Ishaq', 'Shuaib', 'Imran'],
    muezzins: ['Salman', 'Ammar', 'Zubair'],
  },
};

const ROTATION_DAYS = 5;

function getSampleName(names: string[], index: number): string {
  return `${names[index % names.length]} (sample)`;
}

/** Seeds last week, this week and two days of the next, which leaves the rest unannounced. */
export async function seedImams(now: number): Promise<void> {
  const weekStart = getWeekStart(getSaudiDate(now));
  const dates = eachDate(addWeeks(weekStart, -1), addDays(addWeeks(weekStart, 1), 1));
  const batch = db.batch();
  for (const mosque of MOSQUES) {
    const { imams, muezzins } = SAMPLE_NAMES[mosque];
    const slots = dates.flatMap((date) => listMosquePrayers(mosque, date, []));
    for (const { date, prayer } of slots) {
      const index =
        SCHEDULE_PRAYERS.indexOf(prayer) + Math.floor(dates.indexOf(date) / ROTATION_DAYS);
      const hasReserve = prayer === 'fajr' || prayer === 'jumuah';
      const fields: Omit<ImamSchedule, 'id'> = {
        mosque,
        date,
        prayer,
        imamName: `Sheikh ${getSampleName(imams, index)}`,
        reserveName: hasReserve ? `Sheikh ${getSampleName(imams, index + 3)}` : '',
        muezzinName: getSampleName(muezzins, index),
      };
      batch.set(db.collection(SCHEDULES_COLLECTION).doc(getScheduleId(mosque, fields)), fields);
    }
  }
  await batch.commit();
}
