import type { ServerModule } from '../lib/server-module';

export function createTripsModule(): ServerModule {
  return { handlers: [] };
}
