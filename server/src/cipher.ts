import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'aes-256-gcm';
const IV_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;
const MAX_CACHED_PLAINTEXT_COUNT = 1000;

/** Encrypts credentials for storage. */
export interface Cipher {
  encrypt(plaintext: string): string;
  decrypt(ciphertext: string): string;
}

function decryptText(key: KeyObject, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_SIZE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_SIZE_BYTES));
  const encryptedBytes = bytes.subarray(IV_SIZE_BYTES, -TAG_SIZE_BYTES);
  return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString();
}

/** The stored format is base64 of the IV, the encrypted bytes and the authentication tag. */
export function createCipher(keyBytes: Buffer): Cipher {
  const key = createSecretKey(keyBytes);
  // Every webhook and every send decrypts its channel's credentials.
  const plaintexts = new LRUCache<string, string>({
    max: MAX_CACHED_PLAINTEXT_COUNT,
    ttl: millisecondsInMinute,
    ttlAutopurge: true,
    memoMethod: (ciphertext) => decryptText(key, ciphertext),
  });
  return {
    encrypt(plaintext) {
      const iv = randomBytes(IV_SIZE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      return Buffer.concat([
        iv,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    decrypt: (ciphertext) => plaintexts.memo(ciphertext),
  };
}
