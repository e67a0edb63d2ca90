import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { Session, SessionStates } from './types';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionStore<Name extends keyof SessionStates, Selection>(
  name: Name,
  selector: (state: SessionStates[Name]) => Selection,
): Selection {
  const store: StoreApi<SessionStates[Name]> = useSession().stores[name];
  return useStore(store, selector);
}
