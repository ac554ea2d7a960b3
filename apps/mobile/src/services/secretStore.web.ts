/** A browser has no keychain. */
export const secretStore = {
  read: async (name: string) => localStorage.getItem(`secret/${name}`),
  write: async (name: string, value: string) => localStorage.setItem(`secret/${name}`, value),
  remove: async (name: string) => localStorage.removeItem(`secret/${name}`),
};
