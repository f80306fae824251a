import { createContext, use } from 'react';

import type { Services } from '~common/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the services that an entry point hands in');
  return services;
}
