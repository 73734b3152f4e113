import { VISA_FEE_PATH, type VisaApplication, type VisaFee } from '@marhala/core/visa';
import { useOwnDocuments } from '@/features/account';
import { useLiveDoc, type Live, type QuerySpec } from '@/platform/backend';

export const WAITING_VISAS: QuerySpec = {
  path: 'visaApplications',
  where: [
    ['status', 'in', ['submitted', 'in_review']],
    ['paymentStatus', '==', 'paid'],
  ],
  orderBy: [['createdAt', 'asc']],
};

export function useOwnApplications(): Live<VisaApplication[]> {
  return useOwnDocuments('visaApplications');
}

export function useVisaFee(): Live<VisaFee | null> {
  return useLiveDoc(VISA_FEE_PATH, { saveFor: 'device' });
}
