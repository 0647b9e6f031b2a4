import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The adapters that the entry point handed to AppRoot. See createDeviceServices. */
export function useServices() {
  return use(ServicesContext);
}
