import { useDeliverPendingReceipt } from '@ui/features/premium/hooks/useDeliverPendingReceipt';
import { useDeviceReminders } from '@ui/features/reminders/hooks/useDeviceReminders';
import { useDeviceState, useRuntime } from '@ui/shared/hooks/useRuntime';
import { SessionContext, UserContext } from '@ui/shared/hooks/useSession';
import { useCallback } from 'react';
import { Provider } from 'react-redux';

import { useAccountLocale } from './hooks/useAccountLocale';
import { useFollowInvite, useFollowMatchLink, useFollowSignInLink } from './hooks/useFollowLinks';
import { useIncomingLink, type IncomingLink } from './hooks/useIncomingLink';
import { useSyncWhileVisible } from './hooks/useSyncWhileVisible';
import { SignedInStack, SignedOutStack } from './navigation/AppStack';
import { Navigation } from './navigation/Navigation';

function SignedOutDuties(incoming: IncomingLink) {
  useFollowSignInLink(incoming);
  return null;
}

/** What runs for a signed-in user, whichever screen is open. */
function SignedInDuties(incoming: IncomingLink) {
  const { setLink } = incoming;
  useSyncWhileVisible();
  useAccountLocale();
  useFollowSignInLink(incoming);
  useFollowMatchLink(incoming);
  useFollowInvite();
  useDeviceReminders(useCallback(matchId => setLink({ kind: 'match', value: matchId }), [setLink]));
  useDeliverPendingReceipt();
  return null;
}

export function Screens() {
  const incoming = useIncomingLink();
  const user = useDeviceState(state => state.preferences.user);
  const session = useRuntime().currentSession();

  if (!user || !session) {
    return (
      <Navigation whenReady={<SignedOutDuties {...incoming} />}>
        <SignedOutStack />
      </Navigation>
    );
  }
  return (
    <Provider key={user.id} store={session.store}>
      <SessionContext value={session}>
        <UserContext value={user}>
          <Navigation whenReady={<SignedInDuties {...incoming} />}>
            <SignedInStack />
          </Navigation>
        </UserContext>
      </SessionContext>
    </Provider>
  );
}
