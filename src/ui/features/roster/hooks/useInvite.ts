import { appLinkUrl } from '@turnout/core/appLinks';
import { useAction } from '@ui/shared/hooks/useAction';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useShareText } from '@ui/shared/hooks/useShareText';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

export function useInvite() {
  const { t } = useTranslation('roster');
  const { backend } = useServices();
  const { api, pull } = useSession();
  const { confirm } = useDialogs();
  const team = useTeam();
  const link = appLinkUrl(backend.address, { kind: 'join', value: team.inviteCode });

  const share = useShareText(() =>
    t('invite.text', { team: team.name, link, code: team.inviteCode }),
  );

  const renew = useAction(async () => {
    if (!(await confirm({ ...t('invite.renew', { returnObjects: true }), isDestructive: true })))
      return;
    await api.call('POST', `/teams/${team.id}/invite-code`);
    await pull(team.id);
  });

  return { team, link, share, renew };
}
