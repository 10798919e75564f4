import { createContext, use } from 'react';
import type { PushGateway } from '@/services/alerts/pushGateway';
import type { DataServices } from '@/services/dataLayer';

export interface AppServices extends DataServices {
  pushGateway: PushGateway;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
