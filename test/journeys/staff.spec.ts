import { createUniqueId, createUser, db } from '../support/backend';
import { expect, getButton, getVisibleText, signIn, test } from '../support/browser';

async function findByEmail(page, email) {
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Find').click();
}

async function changeRole(page, email, roleLabel) {
  await signIn(page, await createUser('staff'), '/staff/people');
  await findByEmail(page, email);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${roleLabel}`) })
    .click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Change role').click();
  await getVisibleText(page, 'The role was changed.').waitFor();
}

test('a pilgrim who opens a staff link is turned away', async ({ page }) => {
  await signIn(page, await createUser());
  for (const path of [
    '/staff',
    '/staff/imams',
    '/staff/updates',
    '/staff/people',
    '/staff/audit',
  ]) {
    await page.goto(path);
    await expect(getVisibleText(page, 'This area is for Marhala staff')).toBeVisible();
  }
});

test('a permission-denied result shows the sign-in prompt', async ({ page }) => {
  await signIn(page, await createUser('staff'));
  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    authKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.goto('/staff');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('the front page counts what is waiting in a queue', async ({ page }) => {
  const { uid } = await createUser();
  const request = await db.collection('duaRequests').add({
    profileId: uid,
    recipientName: 'Aminah',
    intention: 'Health',
    donationId: null,
    status: 'submitted',
    recitedAt: null,
    createdAt: Date.now(),
  });
  await signIn(page, await createUser('staff'), '/staff');
  await expect(getButton(page, /^Duas To recite [1-9]\d*$/)).toBeVisible();
  await request.delete();
});

test('a revoked staff member loses an open console at once', async ({ page, openSecondDevice }) => {
  const colleague = await createUser('staff');
  const colleaguePage = await openSecondDevice();
  await signIn(colleaguePage, colleague, '/staff');
  await getButton(colleaguePage, 'Audit log').waitFor();
  await changeRole(page, colleague.email, 'Pilgrim');
  await expect(getVisibleText(colleaguePage, 'This area is for Marhala staff')).toBeVisible();
});

test('a granted role appears in the audit log', async ({ page }) => {
  const { name, email } = await createUser('user', createUniqueId('Budi'));
  await changeRole(page, email.toUpperCase(), 'Mutawwif');
  await page.goto('/staff/audit');
  await expect(getVisibleText(page, `Role: ${name}From Pilgrim to Mutawwif`)).toBeVisible();
});

test('an unknown email is explained at its field', async ({ page }) => {
  await signIn(page, await createUser('staff'), '/staff/people');
  await findByEmail(page, 'nobody@marhala.test');
  await expect(page.getByRole('alert')).toContainText('Nobody has signed in with this email');
});
