import type { Membership } from '@turnout/core/model/membership';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useTranslation } from 'react-i18next';

export function AnswerLinkRows({ member }: { member: Membership }) {
  const { t } = useTranslation('reminders', { keyPrefix: 'answerLink' });
  const { api, sendOutbox } = useSession();
  const { sharing } = useDevice();
  const { confirm } = useDialogs();
  const toast = useToast();
  const team = useTeam();
  const name = member.playerName;
  const path = `/teams/${team.id}/memberships/${member.id}/answer-link`;

  const send = useAction(async () => {
    // A player who was just added may still be queued.
    await sendOutbox();
    const { url } = await api.call<{ url: string }>('POST', path);
    await sharing.shareText(t('message', { name, team: team.name, url }));
  });

  const end = useAction(async () => {
    const isSure = await confirm({
      title: t('endTitle', { name }),
      message: t('endMessage'),
      action: t('endAction'),
      isDestructive: true,
    });
    if (!isSure) return;
    await api.call('DELETE', path);
    toast(t('ended'));
  });

  return (
    <RowGroup>
      <Row icon="link-variant" title={t('send')} detail={t('sendDetail')} onPress={send.run} />
      <Row icon="link-variant-off" title={t('end')} onPress={end.run} />
    </RowGroup>
  );
}
