import { addDays } from '@marhala/core/time';
import {
  changeVisaStatus,
  copyRejectedVisa,
  deleteVisa,
  getEarliestPassportExpiry,
  setVisaFee,
  submitVisa,
} from '@marhala/core/visa';
import { SAMPLE_VISA_FEE } from '../../dev/seed/services';
import { callAs, createUniqueId, createUsersByRole, db } from '../support/backend';
import { declineOrder, payOrder, sendPaymentNotice } from '../support/payments';
import { listAllowedUsers } from '../support/rules';
import {
  ARRIVAL,
  createPaidVisa,
  createSubmittedVisa,
  createVisaDraft,
  decideVisa,
  REJECTION,
  submitDraft,
  VALID_PASSPORT,
} from '../support/visas';

let users, owner, staff;
beforeAll(async () => {
  users = await createUsersByRole();
  ({ owner, staff } = users);
});

const readApplication = async (id) => (await db.doc(`visaApplications/${id}`).get()).data();
const toOrder = (orderId) => ({ collection: 'visaApplications', orderId });

async function readAttachments(id) {
  const { docs } = await db.collection(`visaApplications/${id}/attachments`).get();
  return Object.fromEntries(docs.map((doc) => [doc.id, doc.data()]));
}

describe('submitVisa', () => {
  const earliestExpiry = getEarliestPassportExpiry(ARRIVAL);
  const withPassport = (fields) => ({ passport: { ...VALID_PASSPORT, ...fields } });

  test('only the owner may call it', async () => {
    const id = await createVisaDraft(owner);
    expect(await listAllowedUsers(users, (_db, user) => submitDraft(user, id))).toEqual(['owner']);
  });

  test("stores the server's fee, unpaid", async () => {
    expect(await readApplication(await createSubmittedVisa(owner))).toMatchObject({
      ...SAMPLE_VISA_FEE,
      status: 'submitted',
      paymentStatus: 'unpaid',
    });
  });

  test('normalises the passport number', async () => {
    const id = await createSubmittedVisa(owner, withPassport({ passportNo: ' a 1234-5678' }));
    expect((await readAttachments(id)).passport.passportNo).toBe('A12345678');
  });

  test('accepts a passport that expires exactly six months after arrival', async () => {
    const id = await createSubmittedVisa(owner, withPassport({ passportExpiry: earliestExpiry }));
    expect((await readApplication(id)).status).toBe('submitted');
  });

  test.each([
    [
      'an expiry one day short',
      withPassport({ passportExpiry: addDays(earliestExpiry, -1) }),
      'invalidDetails',
    ],
    ['an unknown nationality', withPassport({ nationality: 'ZZ' }), 'invalidDetails'],
    ['a blank name', { fields: { fullName: '  ' } }, 'invalidDetails'],
    ['a missing portrait', { portrait: null }, 'photoMissing'],
    ['a photo that is not a JPEG', { portrait: { jpegBase64: 'aGVsbG8=' } }, 'photoInvalid'],
    ['a past trip', { fields: { arrival: '2020-01-01', departure: '2020-01-09' } }, 'tripEnded'],
  ])('refuses %s', async (_description, options, reason) => {
    await expect(createSubmittedVisa(owner, options)).rejects.toMatchObject({ reason });
  });

  test('refuses a fee other than the current one', async () => {
    const input = { applicationId: await createVisaDraft(owner), expectedFeeCents: 100 };
    await expect(callAs(owner, submitVisa, input)).rejects.toMatchObject({
      reason: 'priceChanged',
    });
  });

  test('refuses a second application for the same passport and trip', async () => {
    const tripId = createUniqueId('trip');
    await createSubmittedVisa(owner, { fields: { tripId } });
    const secondSubmission = createSubmittedVisa(owner, { fields: { tripId, travellerNumber: 2 } });
    await expect(secondSubmission).rejects.toMatchObject({ reason: 'duplicateApplication' });
  });

  test('a repeated call keeps a paid application paid', async () => {
    const id = await createPaidVisa(owner);
    await submitDraft(owner, id);
    expect((await readApplication(id)).paymentStatus).toBe('paid');
  });
});

describe('the visa fee', () => {
  test('cannot be paid for a draft', async () => {
    const order = toOrder(await createVisaDraft(owner));
    await expect(payOrder(owner, order)).rejects.toMatchObject({ reason: 'notPayable' });
  });

  test('can be paid after a declined attempt', async () => {
    const id = await createSubmittedVisa(owner);
    await declineOrder(owner, toOrder(id));
    await payOrder(owner, toOrder(id));
    expect((await readApplication(id)).paymentStatus).toBe('paid');
  });

  test('a refund closes an undecided application', async () => {
    const id = await createPaidVisa(owner);
    await sendPaymentNotice((await readApplication(id)).paymentId, 'refunded');
    expect(await readApplication(id)).toMatchObject({
      status: 'rejected',
      paymentStatus: 'refunded',
    });
  });

  test('only staff may set it', async () => {
    const setFee = (_db, user) => callAs(user, setVisaFee, SAMPLE_VISA_FEE);
    expect(await listAllowedUsers(users, setFee)).toEqual(['staff']);
  });
});

describe('changeVisaStatus', () => {
  test('only staff may call it', async () => {
    const input = { applicationId: await createPaidVisa(owner), status: 'in_review' };
    const startReview = (_db, user) => callAs(user, changeVisaStatus, input);
    expect(await listAllowedUsers(users, startReview)).toEqual(['staff']);
  });

  test('refuses to review an unpaid application', async () => {
    const input = { applicationId: await createSubmittedVisa(owner), status: 'in_review' };
    await expect(callAs(staff, changeVisaStatus, input)).rejects.toMatchObject({
      reason: 'invalidStatusChange',
    });
  });

  test('refuses a rejection without a reason', async () => {
    const rejection = decideVisa(staff, await createPaidVisa(owner), { ...REJECTION, reason: ' ' });
    await expect(rejection).rejects.toMatchObject({ field: 'reason' });
  });

  test.each([
    [true, 'refund_due'],
    [false, 'paid'],
  ])('a rejection with refundFee %s leaves the payment %s', async (refundFee, paymentStatus) => {
    const id = await createPaidVisa(owner);
    await decideVisa(staff, id, { ...REJECTION, refundFee });
    expect(await readApplication(id)).toMatchObject({
      status: 'rejected',
      reason: REJECTION.reason,
      paymentStatus,
    });
  });
});

describe('copyRejectedVisa', () => {
  let input;
  beforeEach(async () => {
    input = { applicationId: await createPaidVisa(owner), draftId: createUniqueId('visa') };
  });

  test('only the owner may call it', async () => {
    await decideVisa(staff, input.applicationId, REJECTION);
    const copyApplication = (_db, user) => callAs(user, copyRejectedVisa, input);
    expect(await listAllowedUsers(users, copyApplication)).toEqual(['owner']);
  });

  test('creates a draft that can be submitted as it is', async () => {
    await decideVisa(staff, input.applicationId, REJECTION);
    await callAs(owner, copyRejectedVisa, input);
    await submitDraft(owner, input.draftId);
    expect(await readApplication(input.draftId)).toMatchObject({
      status: 'submitted',
      paymentStatus: 'unpaid',
    });
  });

  test('refuses an application that is not rejected', async () => {
    await expect(callAs(owner, copyRejectedVisa, input)).rejects.toMatchObject({
      reason: 'notRejected',
    });
  });
});

describe('deleteVisa', () => {
  test('only the owner may call it', async () => {
    const deleteNewDraft = async (_db, user) =>
      callAs(user, deleteVisa, { applicationId: await createVisaDraft(owner) });
    expect(await listAllowedUsers(users, deleteNewDraft)).toEqual(['owner']);
  });

  test('removes the attachments', async () => {
    const applicationId = await createVisaDraft(owner);
    await callAs(owner, deleteVisa, { applicationId });
    expect(await readAttachments(applicationId)).toEqual({});
  });

  test('refuses a paid application', async () => {
    const input = { applicationId: await createPaidVisa(owner) };
    await expect(callAs(owner, deleteVisa, input)).rejects.toMatchObject({ reason: 'alreadyPaid' });
  });
});
