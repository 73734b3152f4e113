import { createHmac, timingSafeEqual } from 'node:crypto';
import type { PaymentGateway, PaymentNotice } from '@marhala/functions/checkout/gateway';

const SIGNING_KEY = 'local-gateway-signing-key';
export const SIGNATURE_HEADER = 'x-gateway-signature';

export function signBody(body: string | Buffer): string {
  return createHmac('sha256', SIGNING_KEY).update(body).digest('hex');
}

export const verifyNotice: PaymentGateway['verifyNotice'] = async (rawBody, headers) => {
  const expected = Buffer.from(signBody(rawBody));
  const actual = Buffer.from(String(headers[SIGNATURE_HEADER]));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new Error(`Header ${SIGNATURE_HEADER} does not match the request body.`);
  }
  return JSON.parse(rawBody.toString()) as PaymentNotice;
};

/** Resolves once the webhook has settled `notice`. Redelivers after a 5xx, as a real gateway does. */
export async function postSignedNotice(
  webhookUrl: string,
  notice: PaymentNotice,
  remainingRetries = 2,
): Promise<void> {
  const body = JSON.stringify(notice);
  const response = await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(body) },
    body,
  });
  if (response.status >= 500 && remainingRetries > 0) {
    return postSignedNotice(webhookUrl, notice, remainingRetries - 1);
  }
  if (!response.ok) throw new Error(`paymentWebhook responded with status ${response.status}.`);
}
