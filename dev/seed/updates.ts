import { MINUTE_MS } from '@marhala/core/time';
import { UPDATES_COLLECTION, type HaramainUpdate, type UpdateContent } from '@marhala/core/updates';
import { db } from '@marhala/functions/lib/database';

const SAMPLE_UPDATES: (UpdateContent & { ageMinutes: number })[] = [
  {
    ageMinutes: 12,
    mosque: 'masjid_al_haram',
    kind: 'crowd',
    crowdLevel: 'high',
    severity: 'notice',
    title: 'The Mataf is crowded (sample)',
    body: 'Tawaf on the ground floor is slow. Older pilgrims and wheelchair users will find more room on the first floor.',
  },
  {
    ageMinutes: 48,
    mosque: 'masjid_nabawi',
    kind: 'crowd',
    crowdLevel: 'low',
    severity: 'info',
    title: 'The courtyards are quiet (sample)',
    body: 'There is plenty of room inside and under the umbrellas.',
  },
  {
    ageMinutes: 190,
    mosque: 'masjid_al_haram',
    kind: 'door',
    crowdLevel: null,
    severity: 'alert',
    title: 'King Fahd Gate is closed (sample)',
    body: 'Use King Abdulaziz Gate instead, and follow the stewards. Allow 15 minutes more to reach your place.',
  },
  {
    ageMinutes: 600,
    mosque: 'masjid_nabawi',
    kind: 'announcement',
    crowdLevel: null,
    severity: 'info',
    title: 'Have your Rawdah permit ready (sample)',
    body: 'Open your permit before you join the queue, as the signal is weak near the entrance.',
  },
  {
    ageMinutes: 1700,
    mosque: 'masjid_nabawi',
    kind: 'door',
    crowdLevel: null,
    severity: 'notice',
    title: 'One northern door is closed for cleaning (sample)',
    body: 'The doors on either side are open.',
  },
  {
    ageMinutes: 3100,
    mosque: 'masjid_al_haram',
    kind: 'announcement',
    crowdLevel: null,
    severity: 'info',
    title: 'Hot afternoons this week (sample)',
    body: 'Carry an umbrella, drink often, and rest in the shade between Dhuhr and Asr.',
  },
];

export async function seedUpdates(now: number): Promise<void> {
  const batch = db.batch();
  SAMPLE_UPDATES.forEach(({ ageMinutes, ...content }, index) => {
    const publishedAt = now - ageMinutes * MINUTE_MS;
    const fields: Omit<HaramainUpdate, 'id'> = {
      ...content,
      publishedAt,
      correctedAt: null,
      alertedAt: content.severity === 'alert' ? publishedAt : null,
    };
    batch.set(db.collection(UPDATES_COLLECTION).doc(`sample-${index + 1}`), fields);
  });
  await batch.commit();
}
