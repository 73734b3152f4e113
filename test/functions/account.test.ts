import { createProfile, deleteAccount } from '@marhala/core/account';
import { callAs, db, newPerson, signInToAuth, uniqueId } from '../support/backend';

test('the first sign-in creates a plain Profile, and later ones keep it', async () => {
  const person = await signInToAuth({ email: `${uniqueId()}@marhala.test`, name: 'Budi' });
  const profile = await callAs(person, createProfile, { role: 'staff' });
  expect(profile).toMatchObject({
    id: person.uid,
    authId: person.uid,
    displayName: 'Budi',
    role: 'user',
  });

  await db.doc(`profiles/${person.uid}`).update({ locale: 'id' });
  expect(await callAs(person, createProfile)).toEqual({ ...profile, locale: 'id' });
});

test('a guest gets no Profile, and an unknown call is refused', async () => {
  await expect(callAs(null, createProfile)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  await expect(callAs(null, { name: 'constructor' })).rejects.toMatchObject({
    status: 'NOT_FOUND',
  });
});

test("a deleted user's token cannot bring the Profile back", async () => {
  const person = await newPerson();
  await callAs(person, deleteAccount);
  await expect(callAs(person, createProfile)).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});
