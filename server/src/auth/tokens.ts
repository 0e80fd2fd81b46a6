import { hash, randomBytes } from 'node:crypto';

export const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

/** A secret to hand out, and the hash to store in its place. */
export function drawToken(): { token: string; hash: Buffer } {
  const token = randomBytes(24).toString('base64url');
  return { token, hash: hashToken(token) };
}
