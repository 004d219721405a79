import {hash, verify} from '@node-rs/argon2';
import {once} from 'es-toolkit';
import {generateToken} from '../platform/tokens';

/** Hashes with Argon2id. NFKC makes a password typed in full-width characters match. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const getPlaceholderHash = once(() => hashPassword(generateToken()));

/** Takes the same time when `passwordHash` is absent, so timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await getPlaceholderHash()), password.normalize('NFKC'));
}
