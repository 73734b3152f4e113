import { createAccountModule } from './account';
import { createBookingsModule } from './bookings';
import { createCheckoutModule } from './checkout';
import { createGivingModule } from './giving';
import { createImamsModule } from './imams';
import { createInsuranceModule } from './insurance';
import { createApi } from './lib/api';
import type { ServerModule } from './lib/server-module';
import { createPushModule } from './push';
import { createSacrificesModule } from './sacrifices';
import type { Services } from './services';
import { createStaffModule } from './staff';
import { createTripsModule } from './trips';
import { createUpdatesModule } from './updates';
import { createVisasModule } from './visas';

/** Every Cloud Function, by name. */
export function createFunctions(services: Services): Record<string, unknown> {
  const orderModules = [
    createGivingModule(),
    createSacrificesModule(),
    createVisasModule(),
    createInsuranceModule(services),
    createBookingsModule(),
  ];
  const featureModules: ServerModule[] = [
    ...orderModules,
    createCheckoutModule(services, orderModules),
    createTripsModule(),
    createImamsModule(),
    createUpdatesModule(services),
    createPushModule(services),
    createStaffModule(),
  ];
  const serverModules = [...featureModules, createAccountModule(featureModules)];
  return Object.assign(
    { api: createApi(serverModules.flatMap((serverModule) => serverModule.handlers)) },
    ...serverModules.map((serverModule) => serverModule.functions),
  );
}
