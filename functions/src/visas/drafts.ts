import {
  ATTACHMENT_IDS,
  canDeleteVisa,
  copyRejectedVisa,
  deleteVisa,
  getAttachmentPath,
  type VisaDraft,
} from '@marhala/core/visa';
import { isOrderCreated } from '../checkout';
import { db } from '../lib/database';
import { handle, refusal } from '../lib/handler';
import { applications, deleteAttachments, getOwnApplication } from './documents';

export const deleteVisaHandler = handle(deleteVisa, ({ input, caller }) =>
  db.runTransaction(async (transaction) => {
    const application = await getOwnApplication(transaction, input.applicationId, caller.id);
    if (!canDeleteVisa(application)) throw refusal('alreadyPaid');
    deleteAttachments(transaction, application.id);
    transaction.delete(applications.doc(application.id));
  }),
);

export const copyRejectedVisaHandler = handle(copyRejectedVisa, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const source = await getOwnApplication(transaction, input.applicationId, caller.id);
    if (source.status !== 'rejected') throw refusal('notRejected');
    if (await isOrderCreated(transaction, applications.doc(input.draftId), caller.id)) return;
    const attachments = await transaction.getAll(
      ...ATTACHMENT_IDS.map((attachmentId) => db.doc(getAttachmentPath(source.id, attachmentId))),
    );

    const draft: Omit<VisaDraft, 'id'> = {
      profileId: caller.id,
      tripId: source.tripId,
      travellerNumber: source.travellerNumber,
      arrival: source.arrival,
      departure: source.departure,
      fullName: source.fullName,
      status: 'draft',
      createdAt: now,
    };
    transaction.create(applications.doc(input.draftId), draft);
    ATTACHMENT_IDS.forEach((attachmentId, index) => {
      const copyReference = db.doc(getAttachmentPath(input.draftId, attachmentId));
      transaction.set(copyReference, attachments[index]!.data()!);
    });
  }),
);
