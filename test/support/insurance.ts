import { createPolicy } from '@marhala/core/insurance';
import { callAs, createUniqueId, db } from './backend';
import { payOrder } from './payments';
import { ARRIVAL, DEPARTURE } from './visas';

/** The seeded plan `selesa` costs 9.50 a day: 10 days for 2 travellers is 190.00. */
export function buildPolicyInput(overrides = {}) {
  return {
    id: createUniqueId('policy'),
    tripId: createUniqueId('trip'),
    planCode: 'selesa',
    period: { startDate: ARRIVAL, endDate: DEPARTURE },
    travellerNames: ['Siti Hajar binti Ahmad', 'Suparman'],
    expectedPremiumCents: 19_000,
    ...overrides,
  };
}

export async function createUnpaidPolicy(user, overrides) {
  const input = buildPolicyInput(overrides);
  await callAs(user, createPolicy, input);
  return { collection: 'insurancePolicies', orderId: input.id };
}

export async function createActivePolicy(user, overrides) {
  const order = await createUnpaidPolicy(user, overrides);
  await payOrder(user, order);
  return order.orderId;
}

/** Undoes the dev insurer's work, which gives the state of a paid policy with no `Insurer`. */
export async function createUnissuedPolicy(user, overrides) {
  const policyId = await createActivePolicy(user, overrides);
  await db.doc(`insurancePolicies/${policyId}`).update({ status: 'pending', policyNo: null });
  return policyId;
}
