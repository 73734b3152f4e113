import type { ServerModule } from '../lib/server-module';

export function createImamsModule(): ServerModule {
  return { handlers: [] };
}
