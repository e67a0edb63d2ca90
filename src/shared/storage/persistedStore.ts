import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StorageScope } from './storageScope';

interface PersistenceOptions<Data> {
  scope: StorageScope;
  name: string;
  schema: z.ZodType<Data>;
  /** Used when nothing valid is stored. Its keys select the state that is persisted. */
  initialData: Data;
}

/** Applies `changes` at once, and resolves when they have been persisted. */
type UpdateState<State> = (changes: Partial<State>) => Promise<void>;

/** Screens compare by reference, so an equal copy from a refresh would render them again. */
function omitEqualValues<State extends object>(
  changes: Partial<State>,
  state: State,
): Partial<State> {
  const result = { ...changes };
  for (const key in changes) {
    if (isDeepEqual(changes[key], state[key])) delete result[key];
  }
  return result;
}

/** Resolves with a store that already holds the stored `Data`, beside the in-memory `Members`. */
export async function createPersistedStore<Data extends object, Members extends object>(
  { scope, name, schema, initialData }: PersistenceOptions<Data>,
  createMembers: (update: UpdateState<Data & Members>, get: () => Data & Members) => Members,
): Promise<StoreApi<Data & Members>> {
  const data = (await scope.readValue(name, schema)) ?? initialData;

  return createStore<Data & Members>()((set, get) => {
    async function updateState(changes: Partial<Data & Members>): Promise<void> {
      set(omitEqualValues(changes, get()));
      if (!Object.keys(changes).some((key) => key in initialData)) return;
      const dataEntries = Object.entries(get()).filter(([key]) => key in initialData);
      await scope.writeValue(name, Object.fromEntries(dataEntries));
    }
    return { ...data, ...createMembers(updateState, get) };
  });
}
