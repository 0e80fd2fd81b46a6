import {
  accountFields,
  credentials,
  DEFAULT_REMINDER_MINUTES,
  registration,
  tokenPair,
  type User,
} from '@turnout/core/model/account';
import { parseInput, refuse } from '@turnout/core/refusal';

import type { FakeRoutes, World } from '../world';

export function accountRoutes({ accounts, userIdsByToken, accountOf, clock }: World): FakeRoutes {
  const byEmail = (email: string) =>
    [...accounts.values()].find(account => account.user.email === email);

  // One token that never expires serves as both.
  function signIn(user: User, token: string = crypto.randomUUID()) {
    userIdsByToken.set(token, user.id);
    return { accessToken: token, refreshToken: token, user };
  }

  return {
    'POST /auth/register'({ body }) {
      const { password, locale = 'en', ...given } = parseInput(registration, body);
      if (byEmail(given.email)) refuse('email_taken');
      const user: User = {
        ...given,
        id: crypto.randomUUID(),
        locale,
        reminderMinutes: DEFAULT_REMINDER_MINUTES,
        mailEnabled: true,
        emailConfirmed: false,
        hasPassword: true,
        createdAt: clock(),
      };
      accounts.set(user.id, { user, password });
      return { status: 201, body: signIn(user) };
    },
    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(credentials, body);
      const account = byEmail(email);
      return account?.password === password
        ? { body: signIn(account.user) }
        : refuse('wrong_credentials');
    },
    'POST /auth/refresh'({ body }) {
      const { refreshToken } = parseInput(tokenPair.pick({ refreshToken: true }), body);
      return { body: signIn(accountOf(refreshToken).user, refreshToken) };
    },
    'POST /auth/logout': ({ token }) =>
      userIdsByToken.delete(token) ? { status: 204 } : refuse('signed_out'),
    'GET /account': ({ user }) => ({ body: user }),
    'PATCH /account': ({ user, body }) => ({
      body: Object.assign(user, parseInput(accountFields.partial(), body)),
    }),
  };
}
