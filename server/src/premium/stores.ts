import { createPrivateKey } from 'node:crypto';

import { APP_ID } from '@turnout/core/appLinks';
import type { StoreName } from '@turnout/core/model/entitlement';
import { z } from 'zod';

import { readEnvironment, type Environment } from '../config/settings';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';
import { type Store } from './store';

/** The receipt checker of each store that has settings. */
export type Stores = Partial<Record<StoreName, Store>>;

const ADDRESSES = {
  apple: {
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  },
  google: {
    apiUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
  },
};

function readKey(pem: string) {
  try {
    // Copied from Google's JSON file or kept on one line, a key has `\n` for its line breaks.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return undefined;
  }
}

const privateKey = (type: 'ec' | 'rsa', message: string) =>
  z.string().transform((pem, context) => {
    const key = readKey(pem);
    if (key?.asymmetricKeyType === type) return key;
    context.issues.push({ code: 'custom', input: pem, message });
    return z.NEVER;
  });

const productId = z
  .string()
  .regex(/^\w[\w.]*$/, 'must be a product id')
  .default(`${APP_ID}.premium`);

const appleSettings = z.object({
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKey('ec', 'must be the text of the .p8 file'),
  APPLE_PRODUCT_ID: productId,
});

const googleSettings = z.object({
  GOOGLE_CLIENT_EMAIL: z.email('must be the service account’s client_email'),
  GOOGLE_PRIVATE_KEY: privateKey('rsa', 'must be the service account’s private_key'),
  GOOGLE_PRODUCT_ID: productId,
});

function readIfAnySet<Group extends z.ZodObject>(group: Group, environment: Environment) {
  const isAnySet = Object.keys(group.shape).some(name => environment[name]);
  return isAnySet ? readEnvironment(group, environment) : undefined;
}

export function storesFrom(environment: Environment, addresses = ADDRESSES): Stores {
  const apple = readIfAnySet(appleSettings, environment);
  const google = readIfAnySet(googleSettings, environment);
  return {
    apple:
      apple &&
      createAppStore({
        issuerId: apple.APPLE_ISSUER_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY,
        productId: apple.APPLE_PRODUCT_ID,
        ...addresses.apple,
      }),
    google:
      google &&
      createPlayStore({
        clientEmail: google.GOOGLE_CLIENT_EMAIL,
        privateKey: google.GOOGLE_PRIVATE_KEY,
        productId: google.GOOGLE_PRODUCT_ID,
        ...addresses.google,
      }),
  };
}
