import { createContext, use } from 'react';
import type { Connection } from './connection';
import type { Identity } from './identity';
import type { Payments } from './payments';
import type { Push } from './push';

/** What an entry point hands to `start`. */
export interface Services {
  connection: Connection | null;
  identity: Identity;
  payments: Payments | null;
  push: Push;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was rendered without start(services).');
  return services;
}
