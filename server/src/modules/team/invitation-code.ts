import { randomInt } from 'node:crypto';
import { hashToken } from '../auth/tokens.ts';

// Omits 0, 1, I, L and O, which are confused when read aloud or typed. Ten characters give 49 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;

export const INVITATION_CODE_PATTERN = /^[2-9A-Z]{5}-[2-9A-Z]{5}$/;
export const INVITATION_LIFETIME_DAYS = 7;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function generateInvitationCode(): string {
  return `${generateGroup()}-${generateGroup()}`;
}

/** Ignores case, spaces and punctuation. For a pasted invitation link, hashes the code in it. */
export function hashInvitationCode(input: string): string {
  const code = /[?&]code=([\w-]+)/.exec(input)?.[1] ?? input;
  return hashToken(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, ''),
  );
}
