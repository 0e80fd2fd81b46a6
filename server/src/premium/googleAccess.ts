import type { KeyObject } from 'node:crypto';

import { MINUTE, SECOND, shift } from '@turnout/core/time/instants';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { askStore, bodyOf } from './store';

export type ServiceAccount = { clientEmail: string; privateKey: KeyObject; tokenUrl: string };

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives the function that makes requests as a service account, on one access token while it lasts. */
export function createGoogleAccess({ clientEmail, privateKey, tokenUrl }: ServiceAccount) {
  let access: { token: string; renewAt: string } | undefined;

  async function signIn(now: string) {
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(shift(now, 5 * MINUTE)))
      .sign(privateKey);
    const reply = await askStore(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const granted = grant.parse(bodyOf('Google’s sign-in', reply));
    return {
      token: granted.access_token,
      renewAt: shift(now, granted.expires_in * SECOND - MINUTE),
    };
  }

  return async (method: 'GET' | 'POST', url: string, now: string) => {
    if (!access || access.renewAt <= now) access = await signIn(now);
    const reply = await askStore(url, {
      method,
      headers: { authorization: `Bearer ${access.token}` },
    });
    if (reply.status === 401) access = undefined;
    return reply;
  };
}
