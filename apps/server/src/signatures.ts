import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the hexadecimal HMAC-SHA-256 of `value`. `purpose` separates the uses of one secret. */
export function computeHmac(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('hex');
}

/** Compares two digests in constant time. */
export function areDigestsEqual(expectedDigest: string, receivedDigest: string): boolean {
  const expected = Buffer.from(expectedDigest);
  const received = Buffer.from(receivedDigest);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
