import { createUser } from '../support/backend';
import { expect, getButton, getVisibleText, inKualaLumpur, signIn, test } from '../support/browser';
import { createCause, listDocuments } from '../support/giving';
import { submitTestCard } from '../support/gateway-sheet';
import { ports } from '../support/ports';

const UNREACHABLE_MESSAGE = /We can't reach the service/;

test.use(inKualaLumpur);

/** Leaves every backend request unanswered while the device still reports a connection. */
function stallBackend(page) {
  return page.route(
    (url) => url.port !== String(ports.app),
    () => {},
  );
}

async function fillDonationForm(page, user) {
  await signIn(page, user, `/give/${(await createCause()).id}`);
  await page.getByLabel('Amount (MYR)').fill('20');
}

test("Home shows a signed-in user's countdown on a stalled network", async ({ page }) => {
  await signIn(page, await createUser());
  await stallBackend(page);
  await page.goto('/');
  await expect(page.getByTestId('countdown')).toBeVisible();
});

test('a feed shows its saved copy and time on a stalled network', async ({ page }) => {
  await page.goto('/give');
  await getVisibleText(page, /^of RM/)
    .first()
    .waitFor();
  await stallBackend(page);
  await page.reload();
  await expect(getVisibleText(page, /^Showing what was saved on/)).toBeVisible();
});

test('a stalled call times out and keeps the typed amount', async ({ page }) => {
  await fillDonationForm(page, await createUser());
  await stallBackend(page);
  await getButton(page, /^Pay RM/).click();
  await expect(getVisibleText(page, UNREACHABLE_MESSAGE).last()).toBeVisible({ timeout: 40_000 });
  await expect(page.getByLabel('Amount (MYR)')).toHaveValue('20');
});

test('retrying after a lost response creates one donation', async ({ page }) => {
  const user = await createUser();
  await fillDonationForm(page, user);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  await page.route('**/api', dropResponse, { times: 1 });
  await getButton(page, /^Pay RM/).click();
  await getVisibleText(page, UNREACHABLE_MESSAGE).waitFor();

  await getButton(page, /^Pay RM/).click();
  await submitTestCard(page);
  await getButton(page, 'Share receipt').waitFor();
  expect(await listDocuments('donations', 'profileId', user.uid)).toHaveLength(1);
});
