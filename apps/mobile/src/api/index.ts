export { ApiClient } from './api-client';
export * from './api-error';
export * from './error-text';
export type { Transport } from './send-request';
export * from './sign-in-client';
