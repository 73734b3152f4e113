import { UNPAID_FIELDS } from '@marhala/core/checkout';
import {
  calculatePremiumCents,
  createPolicy,
  isAwaitingPolicyNumber,
  startsInPast,
  type InsurancePlan,
  type InsurancePolicy,
} from '@marhala/core/insurance';
import { isOrderCreated } from '../checkout';
import { db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';
import type { Insurer } from './insurer';

export const createPolicyHandler = handle(createPolicy, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const reference = db.doc(`insurancePolicies/${input.id}`);
    if (await isOrderCreated(transaction, reference, caller.id)) return;

    const planReference = db.doc(`insurancePlans/${input.planCode}`);
    const plan = rowOf<InsurancePlan>(await transaction.get(planReference));
    if (!plan?.active) throw refusal('planUnavailable');
    if (startsInPast(input.period, now)) throw refusal('startsInPast');
    const premiumCents = calculatePremiumCents(plan, input.period, input.travellerNames.length);
    if (premiumCents !== input.expectedPremiumCents) throw refusal('priceChanged');

    const policy: Omit<InsurancePolicy, 'id'> = {
      ...UNPAID_FIELDS,
      ...input.period,
      profileId: caller.id,
      tripId: input.tripId,
      travellerNames: input.travellerNames,
      planCode: plan.id,
      planName: plan.name,
      coverCents: plan.coverCents,
      currency: plan.currency,
      premiumCents,
      policyNo: null,
      status: 'pending',
      reason: null,
      createdAt: now,
    };
    transaction.create(reference, policy);
  }),
);

export async function activatePolicy(insurer: Insurer, policy: InsurancePolicy): Promise<void> {
  const policyNo = await insurer.issuePolicy(policy);
  const reference = db.doc(`insurancePolicies/${policy.id}`);
  await db.runTransaction(async (transaction) => {
    // Staff or a refund may have changed the policy during the insurer's call.
    const latest = rowOf<InsurancePolicy>(await transaction.get(reference));
    if (!latest || !isAwaitingPolicyNumber(latest)) {
      throw new Error(`Policy ${policy.id} no longer awaits the issued number ${policyNo}.`);
    }
    transaction.update(reference, { policyNo, status: 'active' });
  });
}
