import {hash, randomBytes} from 'node:crypto';

/** Returns 32 random bytes as base64url text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
