import { teamForgotten } from '@data/store/replicas';
import { Button } from '@ui/shared/components/Button';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useIsPremium, useTeam } from '@ui/shared/hooks/useTeam';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

export function DeleteTeamButton() {
  const { t } = useTranslation('teams');
  const { confirm } = useDialogs();
  const { api, store, sendOutbox } = useSession();
  const team = useTeam();
  const question = {
    title: t('delete.title', { team: team.name }),
    message: t(useIsPremium() ? 'delete.messageWithPremium' : 'delete.message'),
    action: t('delete.action'),
    isDestructive: true,
  };

  const deletion = useAction(async () => {
    if (!(await confirm(question))) return;
    // Otherwise each queued write would come back as refused.
    await sendOutbox();
    await api.call('DELETE', `/teams/${team.id}`);
    store.dispatch(teamForgotten(team.id));
  });

  return (
    <Button
      kind="quietDanger"
      icon="trash-can-outline"
      label={t('delete.label')}
      isBusy={deletion.isRunning}
      onPress={deletion.run}
    />
  );
}
