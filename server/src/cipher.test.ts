import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createCipher } from './cipher.ts';

const cipher = createCipher(randomBytes(32));

it('decrypts what it encrypted', () => {
  expect(cipher.decrypt(cipher.encrypt('токен 123'))).toBe('токен 123');
});

it('encrypts the same text differently each time', () => {
  expect(cipher.encrypt('token')).not.toBe(cipher.encrypt('token'));
});

it('refuses text that was encrypted with another key', () => {
  expect(() => createCipher(randomBytes(32)).decrypt(cipher.encrypt('token'))).toThrow(
    'unable to authenticate',
  );
});
