import { MINUTE_MS } from '../clock';
import type { AppConfig } from '../config';
import { areDigestsEqual, computeHmac } from '../signatures';

const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;

function computeSignature(config: AppConfig, imageKey: string, expires: string): string {
  return computeHmac(config.signingSecret, 'media-url', `${imageKey}\n${expires}`);
}

export function createSignedUrl(config: AppConfig, imageKey: string, now: Date): string {
  const expires = String(now.getTime() + SIGNED_URL_LIFETIME_MS);
  const signature = computeSignature(config, imageKey, expires);
  return `${config.publicUrl}/v1/media/${imageKey}?expires=${expires}&signature=${signature}`;
}

/** `expires` is in milliseconds since the Unix epoch. */
export function isSignatureValid(
  config: AppConfig,
  imageKey: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
  now: Date,
): boolean {
  return (
    Number(expires) > now.getTime() &&
    areDigestsEqual(computeSignature(config, imageKey, expires), signature)
  );
}
