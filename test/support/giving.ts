import { callAs, createUniqueId, db } from './backend';
import { createDonation } from '@marhala/core/giving';
import { createSacrificeOrder, quoteSacrifice } from '@marhala/core/sacrifices';
import { seedDua } from '../../dev/seed/giving';

export const readDocument = async (path) => (await db.doc(path).get()).data();
export const readOrder = ({ collection, orderId }) => readDocument(`${collection}/${orderId}`);
export const readRaisedCents = async (cause) =>
  (await readDocument(`causes/${cause.id}`)).raisedCents;

export async function listDocuments(collection, field, value) {
  const { docs } = await db.collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** An active sabil cause with a unique title and nothing raised. */
export async function createCause(overrides = {}) {
  const id = createUniqueId('cause');
  const fields = {
    type: 'sabil',
    title: `Well ${id}`,
    description: 'Clean water for a village.',
    goalCents: 100_000,
    raisedCents: 0,
    currency: 'MYR',
    active: true,
    // Sorts after the seeded causes, which keeps it out of the first screenful of screenshots.
    createdAt: 0,
    ...overrides,
  };
  await db.doc(`causes/${id}`).set(fields);
  return { ...fields, id };
}

/** Resolves to the unpaid donation's `{ collection, orderId }`. */
export async function createPendingDonation(user, cause, overrides = {}) {
  const input = {
    id: createUniqueId('donation'),
    causeId: cause.id,
    amountCents: 2000,
    utcOffsetMinutes: 480,
    ...overrides,
  };
  await callAs(user, createDonation, input);
  return { collection: 'donations', orderId: input.id };
}

/** Resolves to the submitted dua's id. */
export async function createDuaRequest(user, overrides = {}) {
  const id = createUniqueId('dua');
  const batch = db.batch();
  seedDua(batch, {
    id,
    profileId: user.uid,
    recipientName: 'Khadijah',
    intention: 'For a full recovery.',
    createdAt: Date.now(),
    recitedAt: null,
    ...overrides,
  });
  await batch.commit();
  return id;
}

/** The input of `createSacrificeOrder` at the current price. Defaults to an Aqiqah of two goats. */
export async function createSacrificeInput(overrides = {}) {
  const selection = {
    kind: 'aqiqah',
    animal: 'goat',
    count: 2,
    beneficiaries: ['Adam bin Irfan'],
    ...overrides,
  };
  const price = await readDocument(`animalPrices/${selection.animal}`);
  const displayedQuote = quoteSacrifice(selection, price, Date.now());
  return { id: createUniqueId('sacrifice'), selection, displayedQuote };
}

/** Resolves to the unpaid order's `{ collection, orderId }`. */
export async function createPendingSacrifice(user, overrides) {
  const input = await createSacrificeInput(overrides);
  await callAs(user, createSacrificeOrder, input);
  return { collection: 'sacrificeOrders', orderId: input.id };
}
