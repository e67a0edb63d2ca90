import { createContext, type ReactNode, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../utils/useRequiredContext';

const DialogCountContext = createContext<StoreApi<number> | null>(null);

export function OpenDialogsProvider({ children }: { children: ReactNode }): ReactNode {
  const [countStore] = useState(() => createStore(() => 0));
  return <DialogCountContext value={countStore}>{children}</DialogCountContext>;
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const countStore = useRequiredContext(DialogCountContext, 'DialogCountContext');
  useEffect(() => {
    countStore.setState((count) => count + 1);
    return () => countStore.setState((count) => count - 1);
  }, [countStore]);
}

/** Android closes a dialog when another screen covers its own, so automatic navigation waits. */
export function useIsDialogOpen(): boolean {
  const countStore = useRequiredContext(DialogCountContext, 'DialogCountContext');
  return useStore(countStore, (count) => count > 0);
}
