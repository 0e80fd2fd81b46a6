import { APP_ID } from '@turnout/core/appLinks';
import { instant } from '@turnout/core/model/fields';
import { z } from 'zod';

import { createGoogleAccess, type ServiceAccount } from './googleAccess';
import { bodyOf, type Store } from './store';

type PlayStoreSettings = ServiceAccount & { productId: string; apiUrl: string };

// Keeps a token to one segment of the path.
const PURCHASE_TOKEN = /^\w[\w.-]{0,1999}$/;

// Malformed or another app's, never issued, and expired over 60 days ago.
const UNKNOWN_TOKEN = [400, 404, 410];

// A cancelled subscription runs to its expiry.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const account = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: instant.optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: account,
  // Names the buyer when they subscribed again from the Play Store's own app.
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: account }).optional(),
});

/** Checks receipts with the Google Play Developer API. */
export function createPlayStore({
  productId,
  apiUrl,
  ...serviceAccount
}: PlayStoreSettings): Store {
  const ask = createGoogleAccess(serviceAccount);
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`;

  async function acknowledge(token: string, now: string) {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    bodyOf('Google Play', await ask('POST', url, now));
  }

  return {
    async find(token, now) {
      if (!PURCHASE_TOKEN.test(token)) return null;
      const reply = await ask('GET', `${purchasesUrl}/subscriptionsv2/tokens/${token}`, now);
      if (UNKNOWN_TOKEN.includes(reply.status)) return null;

      const found = subscription.parse(bodyOf('Google Play', reply));
      const item = found.lineItems.find(each => each.productId === productId);
      if (!item) return null;
      const isPaid = PAID_STATES.includes(found.subscriptionState);
      const isNew = isPaid && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const buyer =
        found.externalAccountIdentifiers ??
        found.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      return {
        purchaseId: token,
        productId,
        buyerId: buyer?.obfuscatedExternalAccountId,
        paidUntil: (isPaid && item.expiryTime) || null,
        replaces: found.linkedPurchaseToken,
        acknowledge: isNew ? () => acknowledge(token, now) : undefined,
      };
    },
  };
}
