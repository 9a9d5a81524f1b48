import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The device services and API that the entry point handed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
