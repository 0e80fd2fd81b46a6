import {
  accountDeletion,
  accountFields,
  codeEntry,
  codeProof,
  credentials,
  DEFAULT_REMINDER_MINUTES,
  mailProof,
  mailRequest,
  passwordChange,
  pushToken,
  registration,
  tokenPair,
  UNNAMED,
  type User,
} from '@turnout/core/model/account';
import { membershipOfUser } from '@turnout/core/model/teamState';
import { parseInput, refuse } from '@turnout/core/refusal';
import { withoutAccount } from '@turnout/core/writes/accountDeletion';

import { createConsoleMail } from '../consoleMail';
import type { FakeRoutes, World } from '../world';

type NewAccount = { email: string; displayName: string; locale?: string; password?: string };

export function accountRoutes(world: World): FakeRoutes {
  const { accounts, userIdsByToken, accountOf, teams, save, clock } = world;
  const mail = createConsoleMail(world.address);
  const signedInByMail = new Set<string>();
  const byEmail = (email: string) =>
    [...accounts.values()].find(account => account.user.email === email);

  function createAccount({ password, locale = 'en', ...given }: NewAccount) {
    const user: User = {
      ...given,
      id: crypto.randomUUID(),
      locale,
      reminderMinutes: DEFAULT_REMINDER_MINUTES,
      mailEnabled: true,
      emailConfirmed: false,
      hasPassword: password !== undefined,
      createdAt: clock(),
    };
    accounts.set(user.id, { user, password });
    return user;
  }

  // One token that never expires serves as both.
  function signIn(user: User, token: string = crypto.randomUUID()) {
    userIdsByToken.set(token, user.id);
    return { accessToken: token, refreshToken: token, user };
  }

  /** Ends every sign-in but `keptToken`. */
  function setPassword(user: User, password?: string, keptToken?: string) {
    user.hasPassword = password !== undefined;
    accounts.set(user.id, { user, password });
    for (const [token, userId] of userIdsByToken)
      if (userId === user.id && token !== keptToken) userIdsByToken.delete(token);
  }

  return {
    'POST /auth/register'({ body }) {
      const given = parseInput(registration, body);
      if (byEmail(given.email)) refuse('email_taken');
      return { status: 201, body: signIn(createAccount(given)) };
    },
    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(credentials, body);
      const account = byEmail(email);
      return account?.password === password
        ? { body: signIn(account.user) }
        : refuse('wrong_credentials');
    },
    'POST /auth/magic-link'({ body }) {
      mail.send('signIn', parseInput(mailRequest, body).email);
      return { status: 204 };
    },
    'POST /auth/magic-link/redeem'({ body }) {
      const { token } = parseInput(mailProof, body);
      const email =
        mail.spend('signIn', token ? { token } : parseInput(codeProof, body)) ??
        refuse('code_invalid');
      const user = byEmail(email)?.user ?? createAccount({ email, displayName: UNNAMED });
      const passwordEnded = user.hasPassword && !user.emailConfirmed;
      if (passwordEnded) setPassword(user);
      user.emailConfirmed = true;
      const started = signIn(user);
      signedInByMail.add(started.accessToken);
      return { body: { ...started, passwordEnded } };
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
    'POST /account/confirm-email'({ user, body }) {
      const { code } = parseInput(codeEntry.partial(), body);
      if (user.emailConfirmed) return { body: user };
      if (!code) mail.send('confirmEmail', user.email);
      else if (mail.spend('confirmEmail', { email: user.email, code })) user.emailConfirmed = true;
      else refuse('wrong_code');
      return { body: user };
    },
    'PUT /account/password'({ user, token, body }) {
      const { currentPassword, password } = parseInput(passwordChange, body);
      const isProved = currentPassword
        ? currentPassword === accountOf(token).password
        : signedInByMail.has(token);
      if (user.hasPassword && !isProved) refuse('wrong_password');
      setPassword(user, password, token);
      return { body: user };
    },
    'PUT /account/push-token'({ token, body }) {
      accountOf(token);
      parseInput(pushToken, body);
      return { status: 204 };
    },
    'DELETE /account/push-token'({ token }) {
      accountOf(token);
      return { status: 204 };
    },
    'DELETE /account'({ user: { id: userId }, body }) {
      const { successors } = parseInput(accountDeletion, body);
      const outcomes = [...teams]
        .filter(([, { state }]) => membershipOfUser(state, userId))
        .map(([teamId, team]) => ({
          team,
          outcome: withoutAccount(team.state, {
            userId,
            successorId: successors[teamId],
            now: clock(),
          }),
        }));
      for (const { team, outcome } of outcomes) {
        if (outcome === 'deleteTeam') teams.delete(team.state.team.id);
        else save(team, outcome);
      }
      accounts.delete(userId);
      return { status: 204 };
    },
  };
}
