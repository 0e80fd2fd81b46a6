import type { BackendRequest } from '@domain/backend';
import type { TokenVault } from '@domain/device';
import type { TokenPair } from '@turnout/core/model/account';
import { refuse } from '@turnout/core/refusal';
import { MINUTE, shift } from '@turnout/core/time/instants';

import { clientOver, failureOf, type ApiClient } from './apiClient';

type SignedIn = {
  userId: string;
  vault: TokenVault;
  now(): string;
  isOpen(): boolean;
  onSignedOut(): void;
};

const isSignedOut = (error: unknown) => failureOf(error)?.code === 'signed_out';

/** Speaks for one user only: adds their token, and after a 401 refreshes it once and tries again. */
export function createSignedInClient(
  api: ApiClient,
  { userId, vault, now, isOpen, onSignedOut }: SignedIn,
): ApiClient {
  let tokens: TokenPair | undefined;
  let refreshedAt: string | undefined;
  let refreshing: Promise<TokenPair> | undefined;

  async function currentTokens(): Promise<TokenPair> {
    if (tokens) return tokens;
    const stored = await vault.read();
    tokens ??= stored?.userId === userId ? stored : refuse('signed_out');
    return tokens;
  }

  async function refresh(expired: TokenPair): Promise<TokenPair> {
    refreshedAt = now();
    const { accessToken, refreshToken } = await api.call<TokenPair>('POST', '/auth/refresh', {
      refreshToken: expired.refreshToken,
    });
    if (isOpen()) await vault.write({ userId, accessToken, refreshToken });
    tokens = { accessToken, refreshToken };
    return tokens;
  }

  function tokensAfter(expired: TokenPair): Promise<TokenPair> {
    if (tokens !== expired) return currentTokens();
    refreshing ??= refresh(expired).finally(() => (refreshing = undefined));
    return refreshing;
  }

  return clientOver(async <Body>(request: BackendRequest) => {
    const sendWith = ({ accessToken }: TokenPair) =>
      api.send<Body>({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
      });
    try {
      const used = await currentTokens();
      return await sendWith(used).catch(async error => {
        if (!isSignedOut(error)) throw error;
        return sendWith(await tokensAfter(used));
      });
    } catch (error) {
      // In an app that was suspended halfway, even the fresh token may simply have expired.
      const wasSuspended = refreshedAt && now() > shift(refreshedAt, 5 * MINUTE);
      if (isSignedOut(error) && isOpen() && !wasSuspended) onSignedOut();
      throw error;
    }
  });
}
