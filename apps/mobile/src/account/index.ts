export { createId, defineStoredValue } from '../storage';
export type { Account } from './account';
export { useAccount, useSession } from './account-context';
export { AccountProvider } from './account-provider';
export * from './profile-hooks';
export * from './store-hooks';
export { useImageUri } from './use-image-uri';
