import { createCipheriv, createDecipheriv, createSecretKey, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

/** Encrypts credentials for storage. */
export interface Cipher {
  encrypt(plaintext: string): string;
  decrypt(ciphertext: string): string;
}

/** The stored format is base64 of the IV, the encrypted bytes and the authentication tag. */
export function createCipher(keyBytes: Buffer): Cipher {
  const key = createSecretKey(keyBytes);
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
    decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_SIZE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_SIZE_BYTES));
      const encryptedBytes = bytes.subarray(IV_SIZE_BYTES, -TAG_SIZE_BYTES);
      return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString();
    },
  };
}
