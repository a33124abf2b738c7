import { INVITE_LIMITS } from '@pickleball/core/partners/schema';
import { getRandomBytes } from 'expo-crypto';

/** No hyphen or underscore, which chat apps drop from the end of a link or read as formatting. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function newInviteToken(): string {
  return Array.from(
    getRandomBytes(INVITE_LIMITS.tokenLength),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join('');
}
