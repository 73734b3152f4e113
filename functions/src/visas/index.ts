import {
  canDeleteVisa,
  isVisaFeeDue,
  type SubmittedVisa,
  type VisaApplication,
} from '@marhala/core/visa';
import { anonymizeOrders, markRefundDue, type OrderModule, type PaymentHooks } from '../checkout';
import { deleteAttachments } from './documents';
import { copyRejectedVisaHandler, deleteVisaHandler } from './drafts';
import { changeVisaStatusHandler, setVisaFeeHandler } from './staff';
import { submitVisaHandler } from './submission';

const paymentHooks: PaymentHooks<SubmittedVisa> = {
  collection: 'visaApplications',
  getAmountCents: (order) => order.feeCents,
  isPayable: isVisaFeeDue,
  onPaid: () => ({}),
  onRefunded: ({ order, now }) => (order.decidedAt ? {} : { status: 'rejected', decidedAt: now }),
};

function deleteUserData(profileId: string, now: number): Promise<void> {
  return anonymizeOrders<VisaApplication>('visaApplications', profileId, (transaction, order) => {
    deleteAttachments(transaction, order.id);
    if (order.status === 'draft' || canDeleteVisa(order)) return 'delete';
    const anonymizedFields = { fullName: '', reason: null };
    if (order.decidedAt) return anonymizedFields;
    markRefundDue(transaction, 'visaApplications', order, 'accountDeleted');
    return { ...anonymizedFields, status: 'rejected', decidedAt: now };
  });
}

export function createVisasModule(): OrderModule {
  return {
    handlers: [
      submitVisaHandler,
      deleteVisaHandler,
      copyRejectedVisaHandler,
      changeVisaStatusHandler,
      setVisaFeeHandler,
    ],
    paymentHooks,
    deleteUserData,
  };
}
