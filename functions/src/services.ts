import type { PaymentGateway } from './checkout/gateway';
import type { Insurer } from './insurance/insurer';
import type { PushSender } from './push/sender';

/** The outside companies that a publisher plugs in. The server works without any of them. */
export interface Services {
  payments: PaymentGateway | null;
  pushSender: PushSender | null;
  insurer: Insurer | null;
}
