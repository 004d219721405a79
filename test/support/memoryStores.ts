export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

export function createMemoryTokenStore() {
  let savedToken = null;
  return {
    read: async () => savedToken,
    write: async token => void (savedToken = token),
    clear: async () => void (savedToken = null),
  };
}

export function createMemoryCacheStore() {
  const savedEntries = new Map();
  return {
    readEntries: async () => [...savedEntries],
    writeEntries: async entries => entries.forEach(([key, json]) => savedEntries.set(key, json)),
    removeEntries: async keys => keys.forEach(key => savedEntries.delete(key)),
    clear: async () => savedEntries.clear(),
  };
}
