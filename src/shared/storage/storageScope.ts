import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices } from '../services';

/** Increase this, and migrate older values in `readValue`, when a stored shape changes. */
const STORAGE_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export interface StorageStatus {
  /** The values whose latest write failed, usually because the phone's storage is full. */
  unsavedNames: string[];
}

/** Versioned, validated JSON values under one key prefix. */
export interface StorageScope {
  status: StoreApi<StorageStatus>;
  /** Returns null for a missing or corrupt value. */
  readValue: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Never rejects: the app continues from memory, and `status` reports the failure. */
  writeValue: (name: string, value: unknown) => Promise<void>;
  /** Waits for pending writes, and discards every later one. */
  close: () => Promise<void>;
  removeValuesExcept: (retainedNames: string[]) => Promise<void>;
}

export function createStorageScope(
  { storage, logger }: Pick<DeviceServices, 'storage' | 'logger'>,
  scopeName: string,
): StorageScope {
  const keyPrefix = `twende/${scopeName}/`;
  const status = createStore<StorageStatus>()(() => ({ unsavedNames: [] }));
  const latestJsonByName = new Map<string, string>();
  const savedJsonByName = new Map<string, string>();
  let lastWrite = Promise.resolve();
  let isClosed = false;

  /** Also repeats each earlier write that failed. */
  async function saveChangedValues(): Promise<void> {
    const unsavedNames: string[] = [];
    for (const [name, json] of latestJsonByName) {
      if (savedJsonByName.get(name) === json) continue;
      try {
        await storage.setItem(keyPrefix + name, json);
        savedJsonByName.set(name, json);
      } catch (error) {
        logger.logError(`Failed to write the stored value "${name}"`, error);
        unsavedNames.push(name);
      }
    }
    status.setState({ unsavedNames });
  }

  return {
    status,

    async readValue(name, schema) {
      try {
        const json = await storage.getItem(keyPrefix + name);
        if (json === null) return null;
        savedJsonByName.set(name, json);
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
      } catch (error) {
        logger.logError(`Failed to read the stored value "${name}"`, error);
        return null;
      }
    },

    writeValue(name, value) {
      if (isClosed) return lastWrite;
      latestJsonByName.set(name, JSON.stringify({ version: STORAGE_VERSION, data: value }));
      lastWrite = lastWrite.then(saveChangedValues);
      return lastWrite;
    },

    close() {
      isClosed = true;
      return lastWrite;
    },

    async removeValuesExcept(retainedNames) {
      const retainedKeys = retainedNames.map((name) => keyPrefix + name);
      const scopeKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      await storage.multiRemove(scopeKeys.filter((key) => !retainedKeys.includes(key)));
    },
  };
}
