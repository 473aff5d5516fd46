import type { SecureStore } from '@kids-stem/mobile/src/platform/secure-store';

export function createBrowserSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
}
