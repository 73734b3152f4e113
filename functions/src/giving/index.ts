import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';

export function createGivingModule(_services: Services): ServerModule {
  return { handlers: [] };
}
