import { generateKeyPairSync, randomUUID } from 'node:crypto';

import formBody from '@fastify/formbody';
import { DAY } from '@turnout/core/time/instants';
import fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const APP = 'app.turnout';
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pem = keys => keys.privateKey.export({ type: 'pkcs8', format: 'pem' });

export const STORE_SETTINGS = {
  APPLE_ISSUER_ID: randomUUID(),
  APPLE_KEY_ID: 'ABCDE12345',
  APPLE_PRIVATE_KEY: pem(appleKeys),
  GOOGLE_CLIENT_EMAIL: 'checker@turnout.example',
  GOOGLE_PRIVATE_KEY: pem(googleKeys).replaceAll('\n', '\\n'),
};

/** Each store's word for a subscription's state. */
const STATES = {
  active: { apple: 1, google: 'ACTIVE' },
  cancelled: { apple: 1, google: 'CANCELED' },
  expired: { apple: 2, google: 'EXPIRED' },
  onHold: { apple: 3, google: 'ON_HOLD' },
  grace: { apple: 4, google: 'IN_GRACE_PERIOD' },
  refunded: { apple: 5, google: 'EXPIRED' },
  pending: { google: 'PENDING' },
};

const bearerOf = request => request.headers.authorization?.replace('Bearer ', '');
const signed = payload =>
  new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);

const appleTransaction = sale =>
  signed({
    transactionId: `9${sale.id}`,
    originalTransactionId: sale.id,
    bundleId: sale.app,
    productId: sale.productId,
    appAccountToken: sale.buyerId,
    originalPurchaseDate: sale.soldAt,
    expiresDate: Date.parse(sale.until) - (sale.state === 'grace' ? 16 * DAY : 0),
  });

function addAppStore(api, { sales, faults, clock }) {
  api.get('/apple/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
    const { environment, id } = request.params;
    const token = await jwtVerify(bearerOf(request), appleKeys.publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: STORE_SETTINGS.APPLE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock()),
    }).catch(() => undefined);
    const isLockedOut = faults.refusesKey || (faults.isUnreleased && environment === 'Production');
    if (isLockedOut || token?.protectedHeader.kid !== STORE_SETTINGS.APPLE_KEY_ID)
      return reply.status(401).send('Unauthenticated');

    const sale = sales.find(each => [each.id, `9${each.id}`].includes(id));
    if (!sale || Boolean(sale.isSandbox) !== (environment === 'Sandbox'))
      return reply
        .status(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    const last = {
      status: STATES[sale.state].apple,
      originalTransactionId: sale.id,
      signedTransactionInfo: await appleTransaction(sale),
      signedRenewalInfo: await signed({
        autoRenewStatus: sale.state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: sale.state === 'grace' ? Date.parse(sale.until) : undefined,
      }),
    };
    const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }];
    return token.payload.bid === APP
      ? { environment, bundleId: sale.app, data }
      : reply.status(401).send('Unauthenticated');
  });
}

function addPlayStore(api, { sales, faults, clock }) {
  const accessToken = randomUUID();
  const purchases = '/google/androidpublisher/v3/applications/:app/purchases';

  api.post('/google/token', async ({ body, host, url }, reply) => {
    const token = await jwtVerify(body.assertion, googleKeys.publicKey, {
      algorithms: ['RS256'],
      issuer: STORE_SETTINGS.GOOGLE_CLIENT_EMAIL,
      audience: `http://${host}${url}`,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock()),
    }).catch(() => undefined);
    return body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      token?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' }
      : reply.status(400).send({ error: 'invalid_grant' });
  });

  const withSale = answer => async (request, reply) => {
    const fail = (code, reason) =>
      reply.status(code).send({ error: { code, errors: [{ reason }] } });
    if (bearerOf(request) !== accessToken) return fail(401, 'authError');
    if (faults.refusesKey) return fail(403, 'permissionDenied');
    const sale = sales.find(each => each.receipt === request.params.token);
    if (!sale) return fail(404, 'purchaseTokenNotFound');
    if (sale.app !== request.params.app) return fail(400, 'purchaseTokenDoesNotMatchPackageName');
    return answer(sale, request.params, fail);
  };

  api.get(
    `${purchases}/subscriptionsv2/tokens/:token`,
    withSale(sale => ({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${STATES[sale.state].google}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      lineItems: [
        {
          productId: sale.productId,
          expiryTime: sale.state === 'pending' ? undefined : sale.until.replace('Z', '123456Z'),
        },
      ],
      linkedPurchaseToken: sale.replaces?.receipt,
      externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
      testPurchase: sale.isSandbox && {},
    })),
  );
  api.post(
    `${purchases}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    withSale((sale, { productId }, fail) => {
      if (faults.failsToAcknowledge) return fail(503, 'backendError');
      if (productId !== sale.productId) return fail(400, 'purchaseTokenDoesNotMatchProductId');
      sale.isAcknowledged = true;
      return '';
    }),
  );
}

/** Both stores' server APIs on loopback, in their documented shapes. They verify our signed tokens. */
export async function startMockStores(clock) {
  const world = { sales: [], faults: {}, clock };
  const api = fastify();
  await api.register(formBody);
  api.addHook('onRequest', async (_request, reply) => {
    if (world.faults.isDown) await reply.status(500).send('<h1>Internal error</h1>');
  });
  addAppStore(api, world);
  addPlayStore(api, world);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    faults: world.faults,
    addresses: {
      apple: { productionUrl: `${url}/apple/Production`, sandboxUrl: `${url}/apple/Sandbox` },
      google: { apiUrl: `${url}/google`, tokenUrl: `${url}/google/token` },
    },
    /** A subscription with its `receipt`. Change it, and the store answers differently. */
    async sell(source, fields) {
      const id = String(2_000_000_000 + world.sales.length);
      const sale = {
        id,
        source,
        app: APP,
        productId: `${APP}.premium`,
        state: 'active',
        soldAt: Date.parse(clock()),
        ...fields,
      };
      world.sales.push(sale);
      sale.receipt = source === 'apple' ? await appleTransaction(sale) : `token.AO-J1_${id}`;
      return sale;
    },
    stop: () => api.close(),
  };
}
