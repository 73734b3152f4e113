import { isAwaitingPayment } from '@marhala/core/checkout';
import { isPremiumDue, type InsurancePolicy } from '@marhala/core/insurance';
import { anonymizeOrders, markRefundDue, type OrderModule, type PaymentHooks } from '../checkout';
import type { Services } from '../services';
import { activatePolicy, createPolicyHandler } from './policies';
import { changePolicyStatusHandler, savePlanHandler } from './staff';

function deleteUserData(profileId: string): Promise<void> {
  return anonymizeOrders<InsurancePolicy>('insurancePolicies', profileId, (transaction, policy) => {
    if (isAwaitingPayment(policy)) return 'delete';
    const anonymizedFields = { travellerNames: [], policyNo: null, reason: null };
    if (policy.status === 'active') return anonymizedFields;
    markRefundDue(transaction, 'insurancePolicies', policy, 'accountDeleted');
    return { ...anonymizedFields, status: 'failed' };
  });
}

export function createInsuranceModule({ insurer }: Services): OrderModule {
  const paymentHooks: PaymentHooks<InsurancePolicy> = {
    collection: 'insurancePolicies',
    getAmountCents: (policy) => policy.premiumCents,
    isPayable: isPremiumDue,
    onStarted: () => ({ status: 'pending' }),
    onFailed: () => ({ status: 'failed' }),
    onPaid: () => ({ status: 'pending' }),
    onRefunded: () => ({ status: 'failed' }),
    async afterPaid(policy) {
      if (insurer) await activatePolicy(insurer, policy);
    },
  };
  return {
    handlers: [createPolicyHandler, changePolicyStatusHandler, savePlanHandler],
    paymentHooks,
    deleteUserData,
  };
}
