import type { KeyObject } from 'node:crypto';

import { APP_ID } from '@turnout/core/appLinks';
import { MINUTE, shift } from '@turnout/core/time/instants';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { askStore, bodyOf, type Purchase, type Store, type StoreReply } from './store';

type AppStoreSettings = {
  productId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
};

const STATUS = { active: 1, gracePeriod: 4 };
const ERROR = { invalidTransactionId: 4000006, transactionIdNotFound: 4040010 };

// Signatures go unchecked: a receipt is only compared with what comes from Apple by TLS.
const signed = z.jwt().transform((token, context): unknown => {
  try {
    return decodeJwt(token);
  } catch {
    context.issues.push({ code: 'custom', input: token });
    return z.NEVER;
  }
});

const transactionId = z.string().regex(/^\d{1,30}$/);
// What the customer's phone knows of a purchase, and someone who counts through ids does not.
const particulars = z.object({
  appAccountToken: z.string().toLowerCase().optional(),
  originalPurchaseDate: z.number().optional(),
});
const secretOf = (transaction: z.infer<typeof particulars>) =>
  transaction.appAccountToken ?? transaction.originalPurchaseDate;

const shownTransaction = transactionId
  .transform((id): unknown => ({ transactionId: id }))
  .or(signed)
  .pipe(particulars.extend({ transactionId }));

const subscription = z.object({
  status: z.number(),
  originalTransactionId: transactionId,
  signedTransactionInfo: signed.pipe(
    particulars.extend({
      bundleId: z.string(),
      productId: z.string(),
      previousOriginalTransactionId: z.string().optional(),
      expiresDate: z.number(),
    }),
  ),
  signedRenewalInfo: signed.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});
type Subscription = z.infer<typeof subscription>;

const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(subscription) })) });
const failure = z.object({ errorCode: z.number() });

const errorOf = (reply: StoreReply) => failure.safeParse(reply.body).data?.errorCode;

function purchaseFrom(found: Subscription, shown: z.infer<typeof particulars>): Purchase {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = found;
  const paidUntil = {
    [STATUS.active]: transaction.expiresDate,
    [STATUS.gracePeriod]: renewal.gracePeriodExpiresDate,
  }[status];
  return {
    purchaseId: found.originalTransactionId,
    productId: transaction.productId,
    buyerId: transaction.appAccountToken,
    isGuessable: secretOf(shown) !== secretOf(transaction),
    paidUntil: paidUntil ? new Date(paidUntil).toISOString() : null,
    replaces: transaction.previousOriginalTransactionId,
  };
}

/** Checks receipts with the App Store Server API. */
export function createAppStore(settings: AppStoreSettings): Store {
  const { productId, issuerId, keyId, privateKey, productionUrl, sandboxUrl } = settings;

  const isPremium = ({ signedTransactionInfo: transaction }: Subscription) =>
    transaction.bundleId === APP_ID && transaction.productId === productId;

  async function askForStatuses(id: string, now: string) {
    const token = await new SignJWT({ bid: APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(shift(now, 5 * MINUTE)))
      .sign(privateKey);
    const ask = (url: string) =>
      askStore(`${url}/inApps/v1/subscriptions/${id}`, {
        headers: { authorization: `Bearer ${token}` },
      });

    // Apple's reviewers buy in the sandbox, and production answers 401 until the first release.
    const production = await ask(productionUrl);
    if (production.status !== 401 && errorOf(production) !== ERROR.transactionIdNotFound)
      return production;
    const sandbox = await ask(sandboxUrl);
    return errorOf(sandbox) === ERROR.transactionIdNotFound ? production : sandbox;
  }

  return {
    async find(receipt, now) {
      const shown = shownTransaction.safeParse(receipt).data;
      if (!shown) return null;
      const id = shown.transactionId;
      const reply = await askForStatuses(id, now);
      if (Object.values(ERROR).some(code => code === errorOf(reply))) return null;

      // The answer lists all of that customer's subscriptions in the app.
      const purchases = statuses
        .parse(bodyOf('The App Store', reply))
        .data.flatMap(group => group.lastTransactions)
        .filter(isPremium)
        .map(found => purchaseFrom(found, shown));
      const named = purchases.find(purchase => purchase.purchaseId === id);
      return named ?? purchases.find(purchase => purchase.paidUntil) ?? purchases[0] ?? null;
    },
  };
}
