import {
  changePolicyStatus,
  isAwaitingPolicyNumber,
  saveInsurancePlan,
  type InsurancePolicy,
} from '@marhala/core/insurance';
import { DEFAULT_CURRENCY } from '@marhala/core/money';
import { changeOrderStatus, markRefundDue } from '../checkout';
import { audit } from '../lib/audit';
import { db } from '../lib/database';
import { handle } from '../lib/handler';

export const changePolicyStatusHandler = handle(changePolicyStatus, ({ input, caller, now }) =>
  changeOrderStatus<InsurancePolicy>({
    collection: 'insurancePolicies',
    orderId: input.policyId,
    status: input.status,
    actor: caller,
    now,
    getNextStatuses: (policy) => (isAwaitingPolicyNumber(policy) ? ['active', 'failed'] : []),
    applyChange({ transaction, order }) {
      if (input.status === 'active') return { policyNo: input.policyNo };
      markRefundDue(transaction, 'insurancePolicies', order, 'notFulfilled');
      return { reason: input.reason };
    },
  }),
);

export const savePlanHandler = handle(saveInsurancePlan, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const { id, ...fields } = input;
    const reference = db.doc(`insurancePlans/${id}`);
    const { exists } = await transaction.get(reference);
    transaction.set(reference, { ...fields, currency: DEFAULT_CURRENCY });
    audit(transaction, caller, {
      collection: 'insurancePlans',
      targetId: id,
      action: exists ? 'edited' : 'created',
      at: now,
    });
  }),
);
