import type { SecureStoreAdapter } from '@/lib/adapters';

export type MemoryStore = SecureStoreAdapter & {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
};

/** Creates an in-memory storage or secure store whose reads and writes can be made to fail. */
export function createMemoryStore(initialValues: Record<string, string> = {}): MemoryStore {
  const store: MemoryStore = {
    values: new Map(Object.entries(initialValues)),
    isReadFailing: false,
    isWriteFailing: false,
    async getItem(key) {
      if (store.isReadFailing) throw new Error(`Simulated read failure for key ${key}`);
      return store.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (store.isWriteFailing) throw new Error(`Simulated write failure for key ${key}`);
      store.values.set(key, value);
    },
    async deleteItem(key) {
      if (store.isWriteFailing) throw new Error(`Simulated delete failure for key ${key}`);
      store.values.delete(key);
    },
  };
  return store;
}
