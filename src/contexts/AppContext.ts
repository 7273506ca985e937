import { createContext, useContext } from 'react';
import type { AppServices } from '@/contexts/AppServices';
import type { AppStores } from '@/stores/createAppStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('useAppContext requires an AppContext provider');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}
