import type { Membership } from '@turnout/core/model/membership';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useTranslation } from 'react-i18next';

/** Asks, then merges two players. The one with an account remains, or else the second. */
export function useMerge() {
  const { t } = useTranslation('roster');
  const { sendNow } = useSession();
  const { confirm } = useDialogs();
  const toast = useToast();

  return useAction(async (first: Membership, second: Membership) => {
    const [from, into] = first.userId === null ? [first, second] : [second, first];
    const names = { from: from.playerName, into: into.playerName };
    const question = { title: t('merge.title', names), message: t('merge.message', names) };
    if (!(await confirm({ ...question, action: t('merge.action') }))) return;
    await sendNow(into.teamId, {
      kind: 'mergeMembers',
      id: from.id,
      body: { intoMembershipId: into.id },
    });
    toast(t('merge.done'));
  });
}
