import { ATTACHMENT_IDS, getAttachmentPath, type VisaApplication } from '@marhala/core/visa';
import type { Transaction } from 'firebase-admin/firestore';
import { db, rowOf } from '../lib/database';
import { denial } from '../lib/handler';

export const applications = db.collection('visaApplications');

/** Throws permission-denied unless the application exists and `profileId` owns it. */
export async function getOwnApplication(
  transaction: Transaction,
  applicationId: string,
  profileId: string,
): Promise<VisaApplication> {
  const application = rowOf<VisaApplication>(
    await transaction.get(applications.doc(applicationId)),
  );
  if (application?.profileId !== profileId) throw denial();
  return application;
}

export function deleteAttachments(transaction: Transaction, applicationId: string): void {
  for (const attachmentId of ATTACHMENT_IDS) {
    transaction.delete(db.doc(getAttachmentPath(applicationId, attachmentId)));
  }
}
