const MEGABYTE = 1024 * 1024;

/** AsyncStorage with Android's two caps: 6 MB in all, and no value over 2 MB read back. */
export const createMemoryStorage = (entries = []) => {
  const values = new Map(entries);
  const storage = {
    values,
    // Set this to fail every write after that many more.
    writesLeft: Infinity,
    bytes: () =>
      [...values]
        .flat()
        .reduce((sum, text) => sum + Buffer.byteLength(text), 0),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => {
      if (values.get(key)?.length > 2 * MEGABYTE)
        throw new Error("Row too big");
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      const size = [...values.values()].reduce(
        (sum, { length }) => sum + length,
        value.length,
      );
      if (storage.writesLeft-- <= 0 || size > 6 * MEGABYTE)
        throw new Error("Disk full");
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
};
