import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented letter differently, so passwords are normalized first.
// The library's defaults are Argon2id with OWASP's recommended cost.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
