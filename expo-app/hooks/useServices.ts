import { createContext, use } from 'react';
import type { DataServices } from '@/services/dataLayer';
import type { PushGateway } from '@/services/push/pushGateway';

export interface AppServices extends DataServices {
  pushGateway: PushGateway;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
