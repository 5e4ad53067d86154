/** In-memory storage. A write first calls `onWrite`, which can throw to make it fail. */
export function createTestStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = {
    values,
    writtenKeys: [],
    onWrite: null,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => {
      recordWrite(key);
      values.set(key, value);
    },
    removeItem: async (key) => {
      recordWrite(key);
      values.delete(key);
    },
    multiRemove: async (keys) => {
      for (const key of keys) await storage.removeItem(key);
    },
    failWritesAfter: (writeCount) => {
      const maxWriteCount = storage.writtenKeys.length + writeCount;
      storage.onWrite = () => {
        if (storage.writtenKeys.length >= maxWriteCount) throw new Error("Storage write failed");
      };
    },
    allowWrites: () => {
      storage.onWrite = null;
    },
  };

  function recordWrite(key) {
    storage.onWrite?.();
    storage.writtenKeys.push(key);
  }

  return storage;
}
