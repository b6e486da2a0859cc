import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { HistoryState } from '../services/historyStore';
import type { Services } from '../services/services';
import type { SessionState } from '../services/sessionStore';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}

export function useHistory(): HistoryState {
  return useStore(useServices().historyStore);
}

export function useSession(): SessionState {
  return useStore(useServices().sessionStore);
}
