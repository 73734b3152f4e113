import { z } from 'zod';
import { defineCall, documentId, requiredText } from '../calls';
import type { Order } from '../checkout';

/**
 * `duaRequests/{id}`. Its owner creates it, so `createdAt` is stored as a server timestamp, which
 * the app reads as epoch milliseconds.
 */
export interface DuaRequest extends Order {
  recipientName: string;
  intention: string;
  donationId: string | null;
  status: 'submitted' | 'recited';
  recitedAt: number | null;
}

/** The Firestore rules enforce the same lengths. */
export const duaTextSchema = z.object({
  recipientName: requiredText(40),
  intention: requiredText(300),
});

export function getNextDuaStatuses({ status }: DuaRequest): DuaRequest['status'][] {
  return status === 'submitted' ? ['recited'] : [];
}

export const markDuaRecited = defineCall()(
  'markDuaRecited',
  'staff',
  z.object({ duaRequestId: documentId }),
);
