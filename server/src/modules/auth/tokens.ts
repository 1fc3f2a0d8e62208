import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only the hash is stored, so that a copy of the database grants no access. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
