import type { Method } from '@domain/backend';
import {
  UNNAMED,
  type MailProof,
  type MailSignIn,
  type SignIn,
  type User,
} from '@turnout/core/model/account';
import { usePreference, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useState } from 'react';

/** What is still to be asked once the mail has been accepted. `save` and `skip` both open the account. */
export type LastStep = {
  asks: 'name' | 'forgottenPassword' | 'endedPassword';
  save(method: Method, path: string, body: object): Promise<void>;
  skip(): Promise<void>;
};

function questionFor({ user, passwordEnded }: MailSignIn, passwordResetFor: string | null) {
  if (user.displayName === UNNAMED) return 'name';
  if (user.email === passwordResetFor) return 'forgottenPassword';
  return passwordEnded ? 'endedPassword' : undefined;
}

/** The last step comes before the account opens, so that an invite is never followed without a name. */
export function useRedeemMail() {
  const { publicApi, signIn, currentSession } = useRuntime();
  const { popToTop } = useNavigator();
  const signOut = useSignOut();
  const [, setUser] = usePreference('user');
  const [passwordResetFor, setPasswordResetFor] = usePreference('passwordResetFor');
  const [lastStep, setLastStep] = useState<LastStep>();

  const isOpen = ({ user }: SignIn) => currentSession()?.userId === user.id;

  async function enter(granted: SignIn) {
    setPasswordResetFor(null);
    if (isOpen(granted)) setUser(granted.user);
    else if (await signOut()) return signIn(granted);
    popToTop();
  }

  async function redeem(proof: MailProof) {
    const granted = await publicApi.call<MailSignIn>('POST', '/auth/magic-link/redeem', proof);
    // The mail may have ended the sign-in that this phone is using.
    if (isOpen(granted)) await signIn(granted);
    const asks = questionFor(granted, passwordResetFor);
    if (!asks) return enter(granted);

    const headers = { authorization: `Bearer ${granted.accessToken}` };
    setLastStep({
      asks,
      skip: () => enter(granted),
      async save(method, path, body) {
        const { body: user } = await publicApi.send<User>({ method, path, headers, body });
        await enter({ ...granted, user });
      },
    });
  }

  return { redeem, lastStep };
}
