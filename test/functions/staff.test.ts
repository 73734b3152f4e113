import { callAs, createUser, createUsersByRole, db } from '../support/backend';
import { deleteAccount } from '@marhala/core/account';
import { findProfileByEmail, setRole } from '@marhala/core/staff';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createBooking, createGuide } from '../support/bookings';
import { listAllowedUsers } from '../support/rules';

function changeRole(caller, user, role) {
  return callAs(caller, setRole, { profileId: user.uid, role });
}

async function readRole(user) {
  return (await db.doc(`profiles/${user.uid}`).get()).get('role');
}

async function listAuditSnapshots(user) {
  return (await db.collection('auditLog').where('targetId', '==', user.uid).get()).docs;
}

let staff, user;
beforeEach(async () => {
  [staff, user] = await Promise.all([createUser('staff'), createUser()]);
});

test.each([findProfileByEmail, setRole])('only staff call $name', async (call) => {
  const input = { email: user.email, profileId: user.uid, role: 'staff' };
  expect(
    await listAllowedUsers(await createUsersByRole(), (_db, caller) => callAs(caller, call, input)),
  ).toEqual(['staff']);
});

test('an email is found regardless of case and padding', async () => {
  const profile = await callAs(staff, findProfileByEmail, {
    email: ` ${user.email.toUpperCase()} `,
  });
  expect(profile.id).toBe(user.uid);
});

test('an unknown email resolves to null', async () => {
  expect(await callAs(staff, findProfileByEmail, { email: 'nobody@marhala.test' })).toBeNull();
});

test('a repeated role change is audited once', async () => {
  await changeRole(staff, user, 'mutawwif');
  await changeRole(staff, user, 'mutawwif');
  const entries = (await listAuditSnapshots(user)).map((snapshot) => snapshot.data());
  expect(entries).toMatchObject([{ actorId: staff.uid, from: 'user', to: 'mutawwif' }]);
});

test('a revoked role ends at once, although the token is still valid', async () => {
  await changeRole(staff, user, 'staff');
  await changeRole(user, staff, 'user');
  await expect(changeRole(staff, staff, 'staff')).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});

test('revoking the guide role unlists the guide', async () => {
  const guide = await createGuide();
  await changeRole(staff, guide, 'user');
  expect((await db.doc(`mutawwifs/${guide.uid}`).get()).get('verified')).toBe(false);
});

test('revoking the guide role cancels open bookings', async () => {
  const guide = await createGuide();
  const bookingId = await createBooking(user, guide, 'accepted');
  await changeRole(staff, guide, 'user');
  expect((await db.doc(`bookings/${bookingId}`).get()).get('status')).toBe('cancelled');
});

test('account deletion anonymises audit entries and keeps them', async () => {
  await changeRole(staff, user, 'mutawwif');
  const [{ ref }] = await listAuditSnapshots(user);
  await callAs(staff, deleteAccount);
  await callAs(user, deleteAccount);
  expect((await ref.get()).data()).toMatchObject({
    actorId: null,
    actorName: null,
    targetId: null,
    to: 'mutawwif',
  });
});

// Server test files run in series, so demoting the other staff temporarily affects no other test.
describe('with one staff member', () => {
  let otherStaff;
  const setOtherRoles = (role) => Promise.all(otherStaff.map(({ ref }) => ref.update({ role })));

  beforeEach(async () => {
    const { docs } = await db.collection('profiles').where('role', '==', 'staff').get();
    otherStaff = docs.filter(({ id }) => id !== staff.uid);
    await setOtherRoles('user');
  });
  afterEach(() => setOtherRoles('staff'));

  test('the role cannot be removed', async () => {
    await expect(changeRole(staff, staff, 'user')).rejects.toMatchObject({ reason: 'lastStaff' });
  });

  test('the account cannot be deleted', async () => {
    await expect(callAs(staff, deleteAccount)).rejects.toMatchObject({ reason: 'lastStaff' });
    expect(await readRole(staff)).toBe('staff');
  });

  test('two staff members who resign concurrently leave one', async () => {
    await changeRole(staff, user, 'staff');
    await Promise.allSettled([changeRole(staff, staff, 'user'), changeRole(user, user, 'user')]);
    expect([await readRole(staff), await readRole(user)].sort()).toEqual(['staff', 'user']);
  });
});

describe('make-staff', () => {
  // `process.env` points the script's Admin SDK at the emulators.
  const runScript = (email) =>
    promisify(execFile)('npm', ['run', '--silent', 'make-staff', '--', email], {
      env: process.env,
    });

  test('grants the staff role by email', async () => {
    await runScript(user.email);
    expect(await readRole(user)).toBe('staff');
  });

  test('exits with an error that names an unknown email', async () => {
    await expect(runScript('nobody@marhala.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No Profile has the email nobody@marhala.test'),
    });
  });
});
