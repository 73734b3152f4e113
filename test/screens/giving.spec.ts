import { TEST_ACCOUNTS } from '../../dev/accounts';
import { createUser } from '../support/backend';
import { getButton, getVisibleText, signIn } from '../support/browser';
import { submitTestCard } from '../support/gateway-sheet';
import { defineScreenTest } from '../support/screen-test';

async function openPath(page, path, expectedText) {
  await page.goto(path);
  await getVisibleText(page, expectedText).first().waitFor();
}

defineScreenTest('Give and the checkout', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, await createUser());
  await openPath(page, '/impact', selectLabel('No giving yet', 'Belum ada sumbangan'));
  await captureScreen('impact-empty');
  await openPath(page, '/give', 'Iftar meals');
  await captureScreen('give');
  await getButton(page, /East Lombok/).click();
  await page.getByRole('radio', { name: 'RM 50' }).click();
  await captureScreen('give-cause');
  await getButton(page, /RM\s50\.00/).click();
  await getButton(page, 'Confirm payment').waitFor();
  await captureScreen('give-gateway');
  await submitTestCard(page, 'declined');
  await getButton(page, selectLabel('Retry', 'Cuba lagi')).waitFor();
  await captureScreen('give-declined');
});

defineScreenTest('The dua and sacrifice forms', async ({ page, captureScreen, selectLabel }) => {
  await openPath(page, '/send-dua', '0 / 300');
  await captureScreen('send-dua');
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: /Iftar/ }).waitFor();
  await captureScreen('send-dua-causes');
  await page.getByRole('radio', { name: /Iftar/ }).click();
  await page.getByRole('radio', { name: 'RM 10' }).click();
  await captureScreen('send-dua-donation');
  await openPath(page, '/sacrifice', 'RM 550.00');
  await captureScreen('sacrifice-aqiqah');
  await page.getByRole('radio', { name: selectLabel('Qurban', 'Korban') }).click();
  await page.getByRole('radio', { name: '1/7' }).click();
  await getButton(page, selectLabel('Increase Shares', 'Tambah Bahagian')).click();
  await getButton(page, selectLabel('Add another name', 'Tambah nama lain')).click();
  await captureScreen('sacrifice-qurban');
});

defineScreenTest('Giving history', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, TEST_ACCOUNTS.pilgrim);
  await openPath(page, '/impact', selectLabel('By month', 'Mengikut bulan'));
  await captureScreen('impact');
  await openPath(page, '/activity', 'Khadijah');
  await captureScreen('activity');
  await openPath(page, '/give/receipt/sample-donation-2', 'For my late father');
  await captureScreen('give-receipt');
  await openPath(page, '/send-dua/sample-dua-1', 'Khadijah');
  await captureScreen('send-dua-status');
  await openPath(page, '/sacrifice/sample-aqiqah-1', 'Adam bin Irfan');
  await captureScreen('sacrifice-order');
  await openPath(page, '/', 'RM 745.00');
  await getButton(page, /RM\s745\.00/).scrollIntoViewIfNeeded();
  await captureScreen('impact-card');
});

defineScreenTest('Giving for staff', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, TEST_ACCOUNTS.staff);
  for (const [name, rowText] of [
    ['causes', 'Iftar meals'],
    ['animals', 'RM 550.00'],
    ['duas', 'Khadijah'],
    ['sacrifices', 'Maryam'],
  ]) {
    await openPath(page, `/staff/${name}`, rowText);
    await captureScreen(`staff-${name}`);
    await getVisibleText(page, rowText).first().click();
    await captureScreen(`staff-${name}-sheet`);
  }
  await getButton(page, selectLabel('Mark as performed', 'Tandakan disempurnakan')).click();
  await captureScreen('staff-sacrifices-note');

  await page.goto('/staff/refunds');
  await page.getByRole('radio').last().click();
  await getButton(page, /RM/).first().waitFor();
  await captureScreen('staff-refunds');
  await getButton(page, /RM/).first().click();
  await captureScreen('staff-refunds-sheet');
});
