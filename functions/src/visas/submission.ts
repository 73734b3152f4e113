import { UNPAID_FIELDS } from '@marhala/core/checkout';
import { isCountryCode } from '@marhala/core/countries';
import {
  createTravellerSchema,
  getAttachmentPath,
  hasTripEnded,
  isLiveSubmission,
  PHOTO_KINDS,
  submitVisa,
  VISA_FEE_PATH,
  type SubmittedVisa,
  type TravellerDetails,
  type VisaApplication,
  type VisaDraft,
  type VisaFee,
} from '@marhala/core/visa';
import type { Transaction } from 'firebase-admin/firestore';
import { db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';
import { applications, getOwnApplication } from './documents';
import { isValidVisaPhoto } from './photo-validation';

async function readValidDetails(
  transaction: Transaction,
  draft: VisaDraft,
): Promise<TravellerDetails> {
  const passport = await transaction.get(db.doc(getAttachmentPath(draft.id, 'passport')));
  const { data: details } = createTravellerSchema(draft.arrival).safeParse({
    ...passport.data(),
    fullName: draft.fullName,
  });
  if (!details || !isCountryCode(details.nationality)) throw refusal('invalidDetails');
  return details;
}

async function assertValidPhotos(transaction: Transaction, draft: VisaDraft): Promise<void> {
  for (const kind of PHOTO_KINDS) {
    const photo = await transaction.get(db.doc(getAttachmentPath(draft.id, kind)));
    if (!photo.exists) throw refusal('photoMissing');
    if (!isValidVisaPhoto(photo.get('jpegBase64'))) throw refusal('photoInvalid');
  }
}

/** Prevents a second fee for the same traveller number or passport on one trip. */
async function assertNoDuplicate(
  transaction: Transaction,
  draft: VisaDraft,
  passportNo: string,
): Promise<void> {
  const { docs } = await transaction.get(
    applications.where('profileId', '==', draft.profileId).where('tripId', '==', draft.tripId),
  );
  const submissions = docs.map((doc) => rowOf<VisaApplication>(doc)!).filter(isLiveSubmission);
  for (const { id, travellerNumber } of submissions) {
    const passport = await transaction.get(db.doc(getAttachmentPath(id, 'passport')));
    if (travellerNumber === draft.travellerNumber || passport.get('passportNo') === passportNo) {
      throw refusal('duplicateApplication');
    }
  }
}

export const submitVisaHandler = handle(submitVisa, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const draft = await getOwnApplication(transaction, input.applicationId, caller.id);
    // A retry after a lost response must succeed.
    if (draft.status !== 'draft') return;
    if (hasTripEnded(draft, now)) throw refusal('tripEnded');

    const fee = (await transaction.get(db.doc(VISA_FEE_PATH))).data() as VisaFee | undefined;
    if (!fee) throw refusal('feeNotSet');
    if (fee.feeCents !== input.expectedFeeCents) throw refusal('priceChanged');

    const { fullName, ...passport } = await readValidDetails(transaction, draft);
    await assertValidPhotos(transaction, draft);
    await assertNoDuplicate(transaction, draft, passport.passportNo);

    const changes: Partial<SubmittedVisa> = {
      ...UNPAID_FIELDS,
      ...fee,
      fullName,
      status: 'submitted',
      createdAt: now,
      decidedAt: null,
      reason: null,
    };
    transaction.update(applications.doc(draft.id), changes);
    transaction.set(db.doc(getAttachmentPath(draft.id, 'passport')), passport);
  }),
);
