import { DEFAULT_CURRENCY } from '@marhala/core/money';
import {
  changeVisaStatus,
  getNextVisaStatuses,
  setVisaFee,
  VISA_FEE_PATH,
  type SubmittedVisa,
  type VisaFee,
} from '@marhala/core/visa';
import { changeOrderStatus, markRefundDue } from '../checkout';
import { audit } from '../lib/audit';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import { queueNotice } from '../lib/notices';

export const changeVisaStatusHandler = handle(changeVisaStatus, ({ input, caller, now }) =>
  changeOrderStatus<SubmittedVisa>({
    collection: 'visaApplications',
    orderId: input.applicationId,
    status: input.status,
    actor: caller,
    now,
    getNextStatuses: getNextVisaStatuses,
    applyChange({ transaction, order }) {
      if (input.status === 'in_review') return {};
      const isRejected = input.status === 'rejected';
      queueNotice(transaction, {
        kind: isRejected ? 'visaRejected' : 'visaApproved',
        profileId: order.profileId!,
        applicationId: order.id,
      });
      if (isRejected && input.refundFee) {
        markRefundDue(transaction, 'visaApplications', order, 'notFulfilled');
      }
      return { decidedAt: now, reason: isRejected ? input.reason : null };
    },
  }),
);

export const setVisaFeeHandler = handle(setVisaFee, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const reference = db.doc(VISA_FEE_PATH);
    const fee: VisaFee = { feeCents: input.feeCents, currency: DEFAULT_CURRENCY };
    transaction.set(reference, fee);
    audit(transaction, caller, {
      collection: reference.parent.id,
      targetId: reference.id,
      action: 'edited',
      at: now,
    });
  }),
);
