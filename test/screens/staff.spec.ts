import { callAs, createUser } from '../support/backend';
import { setRole } from '@marhala/core/staff';
import { TEST_ACCOUNTS } from '../../dev/accounts';
import { getButton, signIn } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Staff Console', async ({ page, captureScreen, selectLabel }) => {
  const [staff, user] = await Promise.all([
    createUser('staff'),
    createUser('user', 'Budi Santoso'),
  ]);
  await callAs(staff, setRole, { profileId: user.uid, role: 'mutawwif' });
  await signIn(page, staff, '/staff');
  const auditButton = getButton(page, selectLabel('Audit log', 'Log audit'));
  await auditButton.waitFor();
  await captureScreen('staff-console');
  await auditButton.click();
  await captureScreen('staff-audit');

  await page.goto('/staff/people');
  await page.getByRole('textbox').fill(user.email);
  await captureScreen('staff-people');
  await getButton(page, selectLabel('Find', 'Cari')).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('staff-role');
});

defineScreenTest('Update editor', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, TEST_ACCOUNTS.staff, '/staff/updates');
  const newUpdateButton = getButton(page, selectLabel('New update', 'Berita baharu'));
  await newUpdateButton.waitFor();
  await captureScreen('staff-updates');
  await newUpdateButton.click();
  for (const name of selectLabel(
    ['Crowd level', 'Full', 'Alert'],
    ['Kesesakan', 'Penuh', 'Amaran'],
  )) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await page.getByLabel(selectLabel('Title', 'Tajuk')).fill('The Mataf is full');
  await page.getByLabel(selectLabel('Details', 'Butiran')).fill('Pray in the outer courtyards.');
  await captureScreen('staff-update-form');
  await getButton(page, selectLabel('Preview', 'Pratonton')).click();
  await captureScreen('staff-update-preview');
  await getButton(page, selectLabel('Publish', 'Terbitkan')).click();
  await captureScreen('staff-update-confirm');
});
