import type { Services } from '@kids-stem/mobile/src/platform/services';
import { Root } from '@kids-stem/mobile/src/root';
import { useState, type ReactElement } from 'react';
import { FakeBilling } from '../billing/fake-billing';
import { apiUrl } from './environment';
import { createBrowserDatabases } from './services/browser-databases';
import { createBrowserDevice } from './services/browser-device';
import { createBrowserImageStores } from './services/browser-image-stores';
import { createBrowserNetworkMonitor, fetchWhenOnline } from './services/browser-network';
import { createBrowserPhotoPicker } from './services/browser-photo-picker';
import { createBrowserSecureStore } from './services/browser-secure-store';
import { createBrowserShareSheet } from './services/browser-share-sheet';

declare global {
  interface Window {
    /** Lets the side panel and Playwright choose how the fake store behaves. */
    fakeBilling?: FakeBilling;
  }
}

export function PreviewApp(): ReactElement {
  const [services] = useState(createBrowserServices);
  return <Root services={services} />;
}

function createBrowserServices(): Services {
  window.fakeBilling = new FakeBilling();
  return {
    apiUrl,
    fetch: fetchWhenOnline,
    clock: { now: () => new Date() },
    secureStore: createBrowserSecureStore(),
    databases: createBrowserDatabases(),
    imageStores: createBrowserImageStores(),
    network: createBrowserNetworkMonitor(),
    photoPicker: createBrowserPhotoPicker(),
    shareSheet: createBrowserShareSheet(),
    billing: window.fakeBilling,
    device: createBrowserDevice(),
  };
}
