import type { ServerModule } from '../lib/server-module';

export function createStaffModule(): ServerModule {
  return { handlers: [] };
}
