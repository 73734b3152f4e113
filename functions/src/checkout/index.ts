import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';

export function createCheckoutModule(
  _services: Services,
  _orderModules: ServerModule[],
): ServerModule {
  return { handlers: [] };
}
