import { line } from './fields';

const INVITE_CODE_LENGTH = 6;

// Without 0/O, 1/I/L, 2/Z, 5/S and 8/B, which people misread.
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

export const inviteCode = line(1, 40).overwrite(typed => typed.replace(/[\s-]/g, '').toUpperCase());

export function drawInviteCode(randomBelow: (bound: number) => number): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomBelow(ALPHABET.length)],
  ).join('');
}
