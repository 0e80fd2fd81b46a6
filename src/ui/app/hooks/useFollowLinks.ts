import { selectTeamStates } from '@data/store/selectors';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useSession, useUserState } from '@ui/shared/hooks/useSession';
import { useOpenTeamId } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useEffect } from 'react';

import type { IncomingLink } from './useIncomingLink';

export function useFollowSignInLink({ link, setLink }: IncomingLink) {
  const { navigate } = useNavigator();
  useEffect(() => {
    if (link?.kind !== 'signIn') return;
    setLink(null);
    navigate('RedeemLink', { token: link.value });
  }, [link, setLink, navigate]);
}

export function useFollowInvite() {
  const { navigate } = useNavigator();
  const [code, setCode] = usePreference('pendingInvite');
  useEffect(() => {
    if (!code) return;
    setCode(null);
    navigate('JoinTeam', { code });
  }, [code, setCode, navigate]);
}

/** Waits until the phone holds the match, opens its team, then the match. */
export function useFollowMatchLink({ link, setLink }: IncomingLink) {
  const { navigate } = useNavigator();
  const { openTeam } = useSession();
  const matchId = link?.kind === 'match' ? link.value : undefined;
  const teamId = useUserState(
    state =>
      matchId &&
      selectTeamStates(state).find(({ matches }) => Object.hasOwn(matches, matchId))?.team.id,
  );
  const isTeamOpen = useOpenTeamId() === teamId;

  useEffect(() => {
    if (!matchId || !teamId) return;
    if (!isTeamOpen) return void openTeam(teamId);
    setLink(null);
    navigate('Match', { matchId });
  }, [matchId, teamId, isTeamOpen, openTeam, setLink, navigate]);
}
