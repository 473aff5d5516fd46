import type { Mailer } from './auth/mailer';
import type { Catalog } from './catalog/load-catalog';
import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { Database } from './database/database';
import type { MediaStore } from './media/media-store';
import type { PurchaseVerifiers } from './purchases/purchase-verifier';
import type { Recognizer } from './recognizer/recognizer';

/** Everything that an entry point creates and passes to `buildApp`. */
export interface AppDependencies {
  config: AppConfig;
  database: Database;
  catalog: Catalog;
  recognizer: Recognizer;
  mailer: Mailer;
  mediaStore: MediaStore;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
}
