import { addDays, utcDate } from '@marhala/core/time';
import { changeVisaStatus, getAttachmentPath, submitVisa } from '@marhala/core/visa';
import { SAMPLE_VISA_FEE } from '../../dev/seed/services';
import { callAs, createUniqueId, db } from './backend';
import { createImage } from './images';
import { payOrder } from './payments';

export const ARRIVAL = addDays(utcDate(Date.now()), 40);
export const DEPARTURE = addDays(ARRIVAL, 9);

export const VALID_PASSPORT = {
  passportNo: 'A12345678',
  nationality: 'MY',
  passportExpiry: addDays(ARRIVAL, 900),
};

export function buildDraft(user, overrides = {}) {
  return {
    profileId: user.uid,
    tripId: createUniqueId('trip'),
    travellerNumber: 1,
    arrival: ARRIVAL,
    departure: DEPARTURE,
    fullName: user.name,
    status: 'draft',
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Stores a draft that is valid unless overridden. A null attachment is omitted. Returns its id. */
export async function createVisaDraft(user, { fields, ...attachmentOverrides } = {}) {
  const applicationId = createUniqueId('visa');
  const photo = { jpegBase64: (await createImage(852, 600).jpeg().toBuffer()).toString('base64') };
  const attachments = {
    passport: VALID_PASSPORT,
    passportPhoto: photo,
    portrait: photo,
    ...attachmentOverrides,
  };
  const batch = db.batch();
  batch.set(db.doc(`visaApplications/${applicationId}`), buildDraft(user, fields));
  for (const [attachmentId, data] of Object.entries(attachments)) {
    if (data) batch.set(db.doc(getAttachmentPath(applicationId, attachmentId)), data);
  }
  await batch.commit();
  return applicationId;
}

export function submitDraft(user, applicationId) {
  return callAs(user, submitVisa, { applicationId, expectedFeeCents: SAMPLE_VISA_FEE.feeCents });
}

export async function createSubmittedVisa(user, options) {
  const applicationId = await createVisaDraft(user, options);
  await submitDraft(user, applicationId);
  return applicationId;
}

export async function createPaidVisa(user, options) {
  const applicationId = await createSubmittedVisa(user, options);
  await payOrder(user, { collection: 'visaApplications', orderId: applicationId });
  return applicationId;
}

export async function decideVisa(staff, applicationId, decision) {
  await callAs(staff, changeVisaStatus, { applicationId, status: 'in_review' });
  await callAs(staff, changeVisaStatus, { applicationId, ...decision });
}

export const REJECTION = {
  status: 'rejected',
  reason: 'The portrait is blurred.',
  refundFee: false,
};
