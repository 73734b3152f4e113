import { createProfile, deleteAccount } from '@marhala/core/account';
import { callAs, db, createUser, signInToAuth, createUniqueId } from '../support/backend';

test('the first sign-in creates a plain Profile, and later ones keep it', async () => {
  const user = await signInToAuth({ email: `${createUniqueId()}@marhala.test`, name: 'Budi' });
  const profile = await callAs(user, createProfile, { role: 'staff' });
  expect(profile).toMatchObject({
    id: user.uid,
    authId: user.uid,
    displayName: 'Budi',
    role: 'user',
  });

  await db.doc(`profiles/${user.uid}`).update({ locale: 'id' });
  expect(await callAs(user, createProfile)).toEqual({ ...profile, locale: 'id' });
});

test('a guest gets no Profile, and an unknown call is refused', async () => {
  await expect(callAs(null, createProfile)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  await expect(callAs(null, { name: 'constructor' })).rejects.toMatchObject({
    status: 'NOT_FOUND',
  });
});

test("a deleted user's token cannot bring the Profile back", async () => {
  const user = await createUser();
  await callAs(user, deleteAccount);
  await expect(callAs(user, createProfile)).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});
