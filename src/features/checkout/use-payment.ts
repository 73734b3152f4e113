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

interface SettlementWatcher {
  /** Resolves to the attempt's settled status, or to `pending` on a timeout or listener error. */
  waitForStatus(): Promise<Payment['status']>;
  stopWatching(): void;
}

function watchSettlement(paymentId: string): SettlementWatcher {
  let resolveStatus: (status: Payment['status']) => void;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const settledStatus = new Promise<Payment['status']>((resolve) => (resolveStatus = resolve));
  const unsubscribe = watchDoc<Payment>(`payments/${paymentId}`, {
    onData(payment) {
      if (payment && payment.status !== 'pending') resolveStatus(payment.status);
    },
    onError: () => resolveStatus('pending'),
  });
  return {
    waitForStatus() {
      timeout = setTimeout(() => resolveStatus('pending'), CONFIRMATION_TIMEOUT_MS);
      return settledStatus;
    },
    stopWatching() {
      clearTimeout(timeout);
      unsubscribe();
    },
  };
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
    // The listener connects while the user is in the payment sheet.
    const settlement = watchSettlement(intent.paymentId);
    try {
      if ((await payments.presentPaymentSheet(intent)) === 'cancelled') return;
      if ((await settlement.waitForStatus()) === 'paid') haptics.success();
      else haptics.warning();
    } finally {
      settlement.stopWatching();
    }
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
