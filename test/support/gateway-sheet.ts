import { expect } from './browser';

const CARD_LABELS = { approved: /Test card that pays/, declined: /Test card that is declined/ };

/** The emulator can drop the webhook's write if it is still adding the payment's listener. */
async function waitForPaymentListener(page) {
  const documentPath = encodeURIComponent('/documents/payments/');
  const findListenRequest = async () =>
    (await page.requests()).findLast((request) => request.postData()?.includes(documentPath));
  await expect.poll(findListenRequest).toBeDefined();
  await (await findListenRequest()).response();
}

/** Completes the gateway sheet that Pay or Retry opens. `card` is `approved` or `declined`. */
export async function submitTestCard(page, card = 'approved') {
  const sheet = page.getByRole('dialog', { name: 'Test gateway' });
  await sheet.getByRole('radio', { name: CARD_LABELS[card] }).click();
  await waitForPaymentListener(page);
  await sheet.getByRole('button', { name: 'Confirm payment' }).click();
  await sheet.waitFor({ state: 'hidden' });
}
