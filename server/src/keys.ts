import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

/** One 256-bit key per purpose, so that a value made for one purpose is invalid for another. */
export type Keys = Record<'accessToken' | 'signInCode' | 'email' | 'cursor', KeyObject>;

export function deriveKeys(secret: string): Keys {
  const deriveKey = (purpose: keyof Keys) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, 'lapel', purpose, 32)));
  return {
    accessToken: deriveKey('accessToken'),
    signInCode: deriveKey('signInCode'),
    email: deriveKey('email'),
    cursor: deriveKey('cursor'),
  };
}

export function computeKeyedHash(key: KeyObject, value: string): string {
  return createHmac('sha256', key).update(value).digest('hex');
}
