import { createUser } from '../support/backend';
import { getButton, signIn } from '../support/browser';
import { createImage } from '../support/images';
import { createActivePolicy, createUnissuedPolicy } from '../support/insurance';
import { defineScreenTest } from '../support/screen-test';
import { choosePhotoFile, saveUpcomingTrip } from '../support/visa-page';
import {
  createPaidVisa,
  createSubmittedVisa,
  createVisaDraft,
  decideVisa,
  REJECTION,
} from '../support/visas';

defineScreenTest('Visa', async ({ page, captureScreen, selectLabel }) => {
  const user = await createUser();
  const tripId = await saveUpcomingTrip(page);
  const unpaidId = await createSubmittedVisa(user, { fields: { tripId } });
  const rejectedId = await createPaidVisa(user);
  await decideVisa(await createUser('staff'), rejectedId, REJECTION);
  const fields = { tripId, travellerNumber: 2, fullName: 'Suparman' };
  await createVisaDraft(user, { fields, passportPhoto: null });

  await signIn(page, user, '/visa');
  const draftRow = page.getByRole('button', { name: /^Suparman/ });
  await draftRow.waitFor();
  await captureScreen('visa');
  await draftRow.click();
  const nextButton = getButton(page, selectLabel('Next', 'Seterusnya'));
  await nextButton.waitFor();
  await captureScreen('visa-details');
  await nextButton.click();
  await captureScreen('visa-photo');
  await choosePhotoFile(page, await createImage(900, 700).jpeg().toBuffer());
  const confirmButton = getButton(page, selectLabel('Use this photo', 'Guna gambar ini'));
  await confirmButton.waitFor();
  await captureScreen('visa-crop');
  await confirmButton.click();
  await nextButton.click();
  await nextButton.click();
  await captureScreen('visa-review');

  for (const [name, id] of Object.entries({
    'visa-unpaid': unpaidId,
    'visa-rejected': rejectedId,
  })) {
    await page.goto(`/visa/${id}`);
    await page.getByRole('list').waitFor();
    await captureScreen(name);
  }
});

defineScreenTest('Insurance', async ({ page, captureScreen }) => {
  const user = await createUser();
  await createActivePolicy(user, { tripId: await saveUpcomingTrip(page) });
  await signIn(page, user, '/insurance');
  const policyCard = page.getByRole('button', { name: /Selesa/ });
  await policyCard.waitFor();
  await captureScreen('insurance');
  await policyCard.click();
  await captureScreen('insurance-policy');
  await page.goto('/insurance/new');
  await page.getByRole('radio', { name: /^Selesa/ }).click();
  await captureScreen('insurance-form');
});

defineScreenTest('Visa and insurance for staff', async ({ page, captureScreen }) => {
  const user = await createUser();
  await createPaidVisa(user, { fields: { fullName: 'Halimah binti Osman' } });
  await createUnissuedPolicy(user);
  await signIn(page, await createUser('staff'), '/staff/visa-fee');
  await page.getByRole('textbox').waitFor();
  await captureScreen('staff-visa-fee');
  for (const [route, name] of Object.entries({
    visas: /Halimah/,
    policies: /Siti Hajar/,
    plans: /^Selesa/,
  })) {
    await page.goto(`/staff/${route}`);
    const row = page.getByRole('button', { name }).first();
    await row.waitFor();
    await captureScreen(`staff-${route}`);
    await row.click();
    await captureScreen(`staff-${route}-sheet`);
  }
});
