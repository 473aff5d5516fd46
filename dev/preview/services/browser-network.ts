import type { NetworkMonitor } from '@kids-stem/mobile/src/platform/network-monitor';

// localStorage carries the switch from the side panel to the iframe, and keeps it across reloads.
const OFFLINE_KEY = 'preview.isOffline';

export function isNetworkEnabled(): boolean {
  return localStorage.getItem(OFFLINE_KEY) !== 'true';
}

export function setNetworkEnabled(isEnabled: boolean): void {
  localStorage.setItem(OFFLINE_KEY, String(!isEnabled));
}

export const fetchWhenOnline: typeof fetch = (input, init) =>
  isNetworkEnabled()
    ? fetch(input, init)
    : Promise.reject(new TypeError(`Network request failed: ${OFFLINE_KEY} is true`));

export function createBrowserNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: isNetworkEnabled,
    subscribe(listener) {
      const handleStorage = ({ key }: StorageEvent): void => {
        if (key === OFFLINE_KEY) listener();
      };
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
    refresh: () => Promise.resolve(),
  };
}
