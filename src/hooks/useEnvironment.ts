import { createContext, useContext } from 'react';
import type { AppConfig } from '../config';
import type { DeviceServices } from '../services/device/types';

/** What the entry point hands to the app. */
export interface Environment {
  services: DeviceServices;
  config: AppConfig;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment requires an EnvironmentContext provider');
  }
  return environment;
}
