import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';

export function createVisasModule(_services: Services): ServerModule {
  return { handlers: [] };
}
