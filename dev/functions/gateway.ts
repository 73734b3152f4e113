import { randomUUID } from 'node:crypto';
import type { PaymentGateway } from '@marhala/functions/checkout/gateway';
import { db } from '@marhala/functions/lib/database';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { functionUrl, LOOPBACK } from '../addresses';
import { TEST_CARDS } from '../test-cards';
import { postSignedNotice, verifyNotice } from './gateway-notices';

const chargeSchema = z.object({
  clientSecret: z.string().uuid(),
  cardNumber: z.nativeEnum(TEST_CARDS),
});

export const localGateway: PaymentGateway = {
  verifyNotice,
  async createIntent(payment) {
    const clientSecret = randomUUID();
    await db.doc(`devGatewayIntents/${clientSecret}`).create({ paymentId: payment.id });
    return { gatewayReference: `local-${payment.id}`, clientSecret };
  },
  async refundPayment({ id, amountCents, currency }) {
    await db.doc(`devGatewayRefunds/${id}`).set({ amountCents, currency });
  },
};

async function getWebhookUrl(): Promise<string> {
  const response = await fetch(`http://${process.env.FIREBASE_EMULATOR_HUB}/emulators`);
  const emulators = (await response.json()) as { functions: { port: number } };
  return functionUrl(LOOPBACK, { functions: emulators.functions.port }, 'paymentWebhook');
}

const chargeTestCard = onRequest({ cors: true }, async (request, response) => {
  const { data: charge } = chargeSchema.safeParse(request.body);
  const intent = charge && (await db.doc(`devGatewayIntents/${charge.clientSecret}`).get());
  if (!charge || !intent?.exists) {
    response.sendStatus(400);
    return;
  }
  // Responds before notifying: the emulator limits concurrent requests, so nested ones can deadlock.
  response.sendStatus(202);
  await postSignedNotice(await getWebhookUrl(), {
    paymentId: intent.get('paymentId'),
    outcome: charge.cardNumber === TEST_CARDS.approved ? 'paid' : 'failed',
  });
});

export const gatewayFunctions = { chargeTestCard };
