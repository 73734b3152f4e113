import type { Profile } from '@marhala/core/account';
import { startPayment, type OrderReference, type Payment } from '@marhala/core/checkout';
import { useServerAction } from '@/features/account';
import { BackendError, callServer, watchDoc } from '@/platform/backend';
import { haptics } from '@/platform/haptics';
import { useServices } from '@/services';
import { toast } from '@/ui';
import { useStrings } from './strings';

const CONFIRMATION_TIMEOUT_MS = 30_000;

export interface PaymentAction {
  /** Signs in if needed, pays an existing order and waits for the server. Never rejects. */
  payOrder(order: OrderReference): Promise<void>;
  /** Resolves to the order if `createOrder` succeeded, whatever the payment's outcome. */
  createAndPayOrder(
    createOrder: (profile: Profile) => Promise<OrderReference>,
  ): Promise<OrderReference | null>;
  /** False when the entry point provides no `Payments`. */
  isAvailable: boolean;
  busy: boolean;
  offline: boolean;
  error: string | undefined;
}

/** Resolves to the attempt's settled status, or to `pending` on a timeout or listener error. */
function waitForSettlement(paymentId: string): Promise<Payment['status']> {
  return new Promise((resolve) => {
    const stopWaiting = (status: Payment['status']): void => {
      clearTimeout(timeout);
      unsubscribe();
      resolve(status);
    };
    const timeout = setTimeout(() => stopWaiting('pending'), CONFIRMATION_TIMEOUT_MS);
    const unsubscribe = watchDoc<Payment>(`payments/${paymentId}`, {
      onData(payment) {
        if (payment && payment.status !== 'pending') stopWaiting(payment.status);
      },
      onError: () => stopWaiting('pending'),
    });
  });
}

/** `explainRefusal` localises the refusal reasons of the caller's own create call. */
export function usePayment(explainRefusal?: (reason: string) => string | undefined): PaymentAction {
  const t = useStrings();
  const { payments } = useServices();
  const { run, ...actionState } = useServerAction((reason) => {
    if (reason === 'paymentsUnavailable') return t('unavailable.title');
    if (reason === 'alreadyPaid' || reason === 'notPayable') return t(`refusal.${reason}`);
    return explainRefusal?.(reason);
  });

  async function collectPayment(order: OrderReference): Promise<void> {
    if (!payments) throw new BackendError('refused', 'paymentsUnavailable');
    const intent = await callServer(startPayment, order);
    if ((await payments.presentPaymentSheet(intent)) === 'cancelled') return;
    if ((await waitForSettlement(intent.paymentId)) === 'paid') haptics.success();
    else haptics.warning();
  }

  return {
    ...actionState,
    isAvailable: payments !== null,
    async payOrder(order) {
      await run(() => collectPayment(order));
    },
    async createAndPayOrder(createOrder) {
      let order: OrderReference | null = null;
      const isCompleted = await run(async (profile) => {
        order = await createOrder(profile);
        await collectPayment(order);
      });
      // The caller now navigates to the order's screen, where `error` is not rendered.
      if (order && !isCompleted) toast(t('interrupted'), { tone: 'danger' });
      return order;
    },
  };
}
