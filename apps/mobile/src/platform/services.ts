import type { Billing } from './billing';
import type { Device } from './device';
import type { ImageStores } from './image-store';
import type { LocalDatabases } from './local-database';
import type { NetworkMonitor } from './network-monitor';
import type { PhotoPicker } from './photo-picker';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';

export interface Clock {
  now(): Date;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `Root`. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  clock: Clock;
  secureStore: SecureStore;
  databases: LocalDatabases;
  imageStores: ImageStores;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  billing: Billing;
  device: Device;
}
