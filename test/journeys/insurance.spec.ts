import { createUser, db } from '../support/backend';
import {
  expect,
  finishSignIn,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  signIn,
  test,
} from '../support/browser';
import { createActivePolicy, createUnissuedPolicy } from '../support/insurance';
import { submitTestCard } from '../support/gateway-sheet';
import { saveUpcomingTrip } from '../support/visa-page';

const PAY_LABEL = /^Pay RM\s190\.00$/;

async function fillPolicyForm(page) {
  await saveUpcomingTrip(page);
  await page.goto('/insurance');
  await getButton(page, 'Choose a plan').click();
  await page.getByRole('radio', { name: /^Selesa/ }).click();
  await page.getByLabel('Name of traveller 1').fill('Siti Hajar');
  await page.getByLabel('Name of traveller 2').fill('Suparman');
}

test('a guest buys a policy for the trip and gets its number', async ({ page }) => {
  await fillPolicyForm(page);
  await getButton(page, PAY_LABEL).click();
  await finishSignIn(page, await createUser());
  await submitTestCard(page);
  await expect(getVisibleText(page, /^TEST-\d{8}$/)).toBeVisible();
});

test('a declined premium can be retried', async ({ page }) => {
  await fillPolicyForm(page);
  await getButton(page, PAY_LABEL).click();
  await finishSignIn(page, await createUser());
  await submitTestCard(page, 'declined');
  await getButton(page, 'Retry').click();
  await submitTestCard(page);
  await expect(getVisibleText(page, 'Active', { exact: true })).toBeVisible();
});

test('adding a traveller keeps the typed names and raises the premium', async ({ page }) => {
  await fillPolicyForm(page);
  await getButton(page, 'Increase Travellers').click();
  await expect(getButton(page, /^Pay RM\s285\.00$/)).toBeVisible();
  await expect(page.getByLabel('Name of traveller 2')).toHaveValue('Suparman');
});

test('Pay is disabled offline', async ({ page }) => {
  await fillPolicyForm(page);
  await goOffline(page);
  await expect(getButton(page, PAY_LABEL)).toBeDisabled();
});

test('a policy card opens after an offline restart', async ({ page }) => {
  const user = await createUser();
  const policyId = await createActivePolicy(user);
  await signIn(page, user, '/insurance');
  await getVisibleText(page, 'Selesa travel insurance').waitFor();
  await restartOffline(page, `/insurance/${policyId}`);
  await expect(getVisibleText(page, /^TEST-\d{8}$/)).toBeVisible();
});

test('a policy number that staff enter reaches the pilgrim', async ({ page, openSecondDevice }) => {
  const user = await createUser();
  const policyId = await createUnissuedPolicy(user, { travellerNames: [user.uid, 'Suparman'] });
  await signIn(page, user, `/insurance/${policyId}`);

  const staffPage = await openSecondDevice();
  await signIn(staffPage, await createUser('staff'), '/staff/policies');
  await staffPage.getByRole('button', { name: new RegExp(user.uid) }).click();
  await getButton(staffPage, 'Enter the policy number').click();
  await staffPage.getByRole('textbox', { name: 'Policy number' }).fill('TK-2027-0042');
  await getButton(staffPage, 'Enter the policy number').last().click();

  await expect(getVisibleText(page, 'TK-2027-0042')).toBeVisible();
});

test('staff add a plan with amounts as they type them', async ({ page }) => {
  const staff = await createUser('staff');
  await signIn(page, staff, '/staff/plans');
  await getButton(page, 'Add a plan').click();
  const entries = {
    'Plan name': staff.uid,
    'Daily rate': 'RM 7,50',
    Medical: '200,000',
    Evacuation: '50 000',
    Cancellation: '0',
    Baggage: '1.000,50',
  };
  for (const [label, text] of Object.entries(entries)) await page.getByLabel(label).fill(text);
  await page.getByRole('switch', { name: 'On offer' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { docs } = await db.collection('insurancePlans').where('name', '==', staff.uid).get();
  expect(docs[0].data()).toMatchObject({
    dailyRateCents: 750,
    coverCents: { medical: 20_000_000, evacuation: 5_000_000, cancellation: 0, baggage: 100_050 },
  });
});
