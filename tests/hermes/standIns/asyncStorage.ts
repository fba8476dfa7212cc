/** async-storage in memory. */
export const entries = new Map<string, string>();

export default {
  getItem: async (key: string) => entries.get(key) ?? null,
  setItem: async (key: string, value: string) => void entries.set(key, value),
  removeItem: async (key: string) => void entries.delete(key),
  getAllKeys: async () => [...entries.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, entries.get(key) ?? null]),
  multiRemove: async (keys: string[]) => keys.forEach((key) => entries.delete(key)),
};
