export { createId } from './create-id';
export { Emitter } from './emitter';
export { ImageCache } from './image-cache';
export * from './local-store';
export { isPart, Replica, type RowSyncState } from './replica';
export type { SyncedRow } from './schema';
export { defineStoredValue, type StoredValueDefinition } from './stored-values';
