import { MAX_PHOTO_BASE64_LENGTH } from '@marhala/core/visa';
import { createUsersByRole } from '../support/backend';
import { listAllowedUsers } from '../support/rules';
import { buildDraft, createSubmittedVisa, createVisaDraft, VALID_PASSPORT } from '../support/visas';

const SUBPATHS = [
  '',
  '/attachments/passport',
  '/attachments/passportPhoto',
  '/attachments/portrait',
];
const EDITS = [
  ['', { fullName: 'Siti' }],
  ['/attachments/passport', VALID_PASSPORT],
  ['/attachments/portrait', { jpegBase64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH) }],
];

let users, draftPath, submittedPath;
beforeAll(async () => {
  users = await createUsersByRole();
  draftPath = `visaApplications/${await createVisaDraft(users.owner)}`;
  submittedPath = `visaApplications/${await createSubmittedVisa(users.owner)}`;
});

const listReaders = (path) => listAllowedUsers(users, (db) => db.doc(path).get());
const listUpdaters = (path, fields) => listAllowedUsers(users, (db) => db.doc(path).update(fields));

test.each(SUBPATHS)('only the owner reads draft%s', async (subpath) => {
  expect(await listReaders(draftPath + subpath)).toEqual(['owner']);
});

test.each(SUBPATHS)('the owner and staff read submitted application%s', async (subpath) => {
  expect(await listReaders(submittedPath + subpath)).toEqual(['owner', 'staff']);
});

test('nobody may run a query that could include the drafts of others', async () => {
  expect(await listAllowedUsers(users, (db) => db.collection('visaApplications').get())).toEqual(
    [],
  );
});

test('only its owner creates a draft', async () => {
  const createDraft = (db) => db.collection('visaApplications').add(buildDraft(users.owner));
  expect(await listAllowedUsers(users, createDraft)).toEqual(['owner']);
});

test.each([{ status: 'approved' }, { paymentStatus: 'paid' }])(
  'nobody creates an application with %j',
  async (fields) => {
    const createApplication = (db) =>
      db.collection('visaApplications').add(buildDraft(users.owner, fields));
    expect(await listAllowedUsers(users, createApplication)).toEqual([]);
  },
);

test.each(EDITS)('only the owner edits draft%s', async (subpath, fields) => {
  expect(await listUpdaters(draftPath + subpath, fields)).toEqual(['owner']);
});

test.each(EDITS)('nobody edits submitted application%s', async (subpath, fields) => {
  expect(await listUpdaters(submittedPath + subpath, fields)).toEqual([]);
});

test.each([{ status: 'submitted' }, { feeCents: 1 }, { reason: 'None' }])(
  'nobody sets %j on a draft',
  async (fields) => {
    expect(await listUpdaters(draftPath, fields)).toEqual([]);
  },
);

test('another user cannot take over a draft', async () => {
  expect(await listUpdaters(draftPath, { profileId: users.otherUser.uid })).toEqual([]);
});

test('nobody overwrites a submitted application with a draft', async () => {
  const overwrite = (db) => db.doc(submittedPath).set(buildDraft(users.owner));
  expect(await listAllowedUsers(users, overwrite)).toEqual([]);
});

test('a photo over the size limit is denied', async () => {
  const photo = { jpegBase64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 1) };
  expect(await listUpdaters(`${draftPath}/attachments/portrait`, photo)).toEqual([]);
});

test('no client deletes an application', async () => {
  expect(await listAllowedUsers(users, (db) => db.doc(draftPath).delete())).toEqual([]);
});
