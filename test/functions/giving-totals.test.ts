import { startPayment } from '@marhala/core/checkout';
import { getLocalMonth } from '@marhala/core/impact';
import fc from 'fast-check';
import { callAs, createUser } from '../support/backend';
import {
  createCause,
  createPendingDonation,
  listDocuments,
  readDocument,
  readRaisedCents,
} from '../support/giving';
import { sendPaymentNotice } from '../support/payments';

const DONATION_COUNT = 50;
const CONCURRENCY = 10;
const DELIVERY_COUNT = 3;
const SETUP_TIMEOUT_MS = 900_000;

/** The notices of each donation in turn. The last outcome is its expected status. */
const OUTCOME_SEQUENCES = [
  ['paid'],
  ['paid'],
  ['failed', 'paid'],
  ['paid', 'refunded'],
  ['failed'],
];

const scenarios = Array.from({ length: DONATION_COUNT }, (_, index) => {
  const outcomes = OUTCOME_SEQUENCES[index % OUTCOME_SEQUENCES.length];
  return { amountCents: 101 + index * 137, outcomes, status: outcomes.at(-1) };
});
const sumCents = (donations) => donations.reduce((sum, { amountCents }) => sum + amountCents, 0);
const paidScenarios = scenarios.filter(({ status }) => status === 'paid');

async function runConcurrently(items, processItem) {
  const queue = [...items];
  const runWorker = async () => {
    while (queue.length > 0) await processItem(queue.shift());
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
}

function shuffleItems(items) {
  const permutations = fc.shuffledSubarray(items, { minLength: items.length });
  return fc.sample(permutations, { seed: 6, numRuns: 1, unbiased: true })[0];
}

describe('after 50 donations, 10 in flight, with each notice delivered 3 times out of order', () => {
  let cause, donations, totals;

  beforeAll(async () => {
    const donor = await createUser();
    cause = await createCause();
    const notices = [];
    await runConcurrently(scenarios, async ({ amountCents, outcomes }) => {
      const order = await createPendingDonation(donor, cause, { amountCents });
      const { paymentId } = await callAs(donor, startPayment, order);
      notices.push(...outcomes.map((outcome) => ({ paymentId, outcome })));
    });
    const deliveries = shuffleItems(
      notices.flatMap((notice) => Array(DELIVERY_COUNT).fill(notice)),
    );
    await runConcurrently(deliveries, ({ paymentId, outcome }) =>
      sendPaymentNotice(paymentId, outcome),
    );
    donations = await listDocuments('donations', 'profileId', donor.uid);
    totals = (await readDocument(`givingTotals/${donor.uid}`)).byCurrency.MYR;
  }, SETUP_TIMEOUT_MS);

  test('every donation has its expected status', () => {
    const sortedDonations = donations.toSorted(
      (first, second) => first.amountCents - second.amountCents,
    );
    expect(sortedDonations).toMatchObject(
      scenarios.map(({ amountCents, status }) => ({ amountCents, status })),
    );
  });

  test("the cause's total equals the paid donations", async () => {
    expect(await readRaisedCents(cause)).toBe(sumCents(paidScenarios));
  });

  test("the donor's totals equal the paid donations", () => {
    const centsByMonth = {};
    for (const donation of donations.filter(({ status }) => status === 'paid')) {
      const month = getLocalMonth(donation.paidAt, donation.utcOffsetMinutes);
      centsByMonth[month] = (centsByMonth[month] ?? 0) + donation.amountCents;
    }
    expect(totals).toMatchObject({
      donationCount: paidScenarios.length,
      totalCents: sumCents(paidScenarios),
      centsByType: { sabil: sumCents(paidScenarios) },
      centsByMonth,
    });
  });
});
