import type { DuaRequest } from '@marhala/core/giving';
import { DEFAULT_CURRENCY } from '@marhala/core/money';
import {
  getQurbanYear,
  type SacrificeOrder,
  type SacrificeSelection,
} from '@marhala/core/sacrifices';
import { DAY_MS, HOUR_MS } from '@marhala/core/time';
import { createTotalsIncrement } from '@marhala/functions/giving/totals';
import { db } from '@marhala/functions/lib/database';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { TEST_ACCOUNTS } from '../accounts';
import { SAMPLE_CAUSES } from './causes';
import { seedPaidOrder } from './payments';

const MALAYSIA_UTC_OFFSET_MINUTES = 480;
const ANIMAL_PRICE_CENTS = { goat: 55_000, sheep: 68_000, cow_share: 48_000 };

interface SampleOrder {
  id: string;
  profileId: string;
  createdAt: number;
}

interface SampleDonation {
  causeId: keyof typeof SAMPLE_CAUSES;
  amountCents: number;
  dedication?: string;
}

const DONATION_HISTORY: (SampleDonation & { ageDays: number })[] = [
  { ageDays: 2, causeId: 'quba-water', amountCents: 2000 },
  { ageDays: 6, causeId: 'quran-copies', amountCents: 10_000, dedication: 'For my late father' },
  { ageDays: 24, causeId: 'iftar-meals', amountCents: 4500 },
  { ageDays: 33, causeId: 'flood-relief', amountCents: 15_000 },
  { ageDays: 58, causeId: 'lombok-well', amountCents: 8000, dedication: 'For Mak' },
  { ageDays: 87, causeId: 'orphan-schooling', amountCents: 12_000 },
  { ageDays: 142, causeId: 'iftar-meals', amountCents: 3000 },
  { ageDays: 205, causeId: 'wheelchairs', amountCents: 20_000 },
];

/** Adds a paid donation to `batch` and counts it in its donor's totals. */
export function seedDonation(batch: WriteBatch, sample: SampleOrder & SampleDonation): void {
  const cause = SAMPLE_CAUSES[sample.causeId];
  const donation = {
    dedication: null,
    ...sample,
    causeTitle: cause.title,
    causeType: cause.type,
    currency: DEFAULT_CURRENCY,
    status: 'paid',
    utcOffsetMinutes: MALAYSIA_UTC_OFFSET_MINUTES,
  };
  seedPaidOrder(batch, 'donations', donation, donation.amountCents);
  const increment = createTotalsIncrement(donation, donation.createdAt, 1);
  batch.set(db.doc(`givingTotals/${sample.profileId}`), increment, { merge: true });
}

export function seedDua(
  batch: WriteBatch,
  { id, ...sample }: SampleOrder & Pick<DuaRequest, 'recipientName' | 'intention' | 'recitedAt'>,
): void {
  batch.set(db.doc(`duaRequests/${id}`), {
    ...sample,
    donationId: null,
    status: sample.recitedAt ? 'recited' : 'submitted',
    createdAt: Timestamp.fromMillis(sample.createdAt),
  });
}

export function seedSacrifice(
  batch: WriteBatch,
  sample: SampleOrder & SacrificeSelection & Partial<SacrificeOrder>,
): void {
  const order = {
    amountCents: ANIMAL_PRICE_CENTS[sample.animal] * sample.count,
    currency: DEFAULT_CURRENCY,
    eidYear: sample.kind === 'qurban' ? getQurbanYear(sample.createdAt) : null,
    status: 'paid',
    contactEmail: TEST_ACCOUNTS.pilgrim.email,
    performedAt: null,
    performedNote: null,
    proofSentAt: null,
    proofNote: null,
    ...sample,
  };
  seedPaidOrder(batch, 'sacrificeOrders', order, order.amountCents);
}

function seedCatalog(batch: WriteBatch, now: number): void {
  const currency = DEFAULT_CURRENCY;
  Object.entries(SAMPLE_CAUSES).forEach(([id, cause], index) => {
    const createdAt = now - (240 + index) * DAY_MS;
    batch.set(db.doc(`causes/${id}`), { ...cause, currency, createdAt });
  });
  for (const [animal, priceCents] of Object.entries(ANIMAL_PRICE_CENTS)) {
    batch.set(db.doc(`animalPrices/${animal}`), { priceCents, currency, active: true });
  }
}

function seedHistory(batch: WriteBatch, profileId: string, now: number): void {
  DONATION_HISTORY.forEach(({ ageDays, ...donation }, index) => {
    const createdAt = now - ageDays * DAY_MS - index * HOUR_MS;
    seedDonation(batch, { ...donation, id: `sample-donation-${index + 1}`, profileId, createdAt });
  });
  seedDua(batch, {
    id: 'sample-dua-1',
    profileId,
    recipientName: 'Khadijah',
    intention: 'For a safe operation on Thursday, a full recovery, and calm hearts for her family.',
    createdAt: now - DAY_MS,
    recitedAt: null,
  });
  seedDua(batch, {
    id: 'sample-dua-2',
    profileId,
    recipientName: 'Irfan',
    intention: 'For ease in his final examinations, and work that is good for him.',
    createdAt: now - 40 * DAY_MS,
    recitedAt: now - 38 * DAY_MS,
  });
  seedSacrifice(batch, {
    id: 'sample-aqiqah-1',
    profileId,
    kind: 'aqiqah',
    animal: 'goat',
    count: 2,
    beneficiaries: ['Adam bin Irfan'],
    createdAt: now - 70 * DAY_MS,
    status: 'proof_sent',
    performedAt: now - 67 * DAY_MS,
    performedNote: 'The meat was shared among twelve families.',
    proofSentAt: now - 66 * DAY_MS,
    proofNote: 'The certificate and photographs were sent to your email.',
  });
  seedSacrifice(batch, {
    id: 'sample-aqiqah-2',
    profileId,
    kind: 'aqiqah',
    animal: 'sheep',
    count: 1,
    beneficiaries: ['Maryam binti Hakim'],
    createdAt: now - 3 * DAY_MS,
  });
  seedSacrifice(batch, {
    id: 'sample-qurban-1',
    profileId,
    kind: 'qurban',
    animal: 'cow_share',
    count: 2,
    beneficiaries: ['Aminah binti Yusof', 'Ismail bin Daud'],
    createdAt: now - 12 * DAY_MS,
  });
}

export async function seedGiving(now: number): Promise<void> {
  const batch = db.batch();
  seedCatalog(batch, now);
  seedHistory(batch, TEST_ACCOUNTS.pilgrim.uid, now);
  await batch.commit();
}
