import type { Membership } from '@turnout/core/model/membership';
import { refuse } from '@turnout/core/refusal';
import { isOnlyManager } from '@turnout/core/writes/roster';
import type { WriteBody } from '@turnout/core/writes/rulebook';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useTranslation } from 'react-i18next';

const CHANGES = {
  promote: { role: 'manager' },
  demote: { role: 'player' },
  stepDown: { role: 'player' },
  remove: { active: false },
  leave: { active: false },
} as const;

export type MemberChange = keyof typeof CHANGES;

/** Changes to a member's role and presence. All but restoring ask first. */
export function useMemberActions(member: Membership) {
  const { t } = useTranslation('roster');
  const { queue, sendNow } = useSession();
  const { confirm } = useDialogs();
  const toast = useToast();
  const memberships = useTable('memberships');
  const names = { name: member.playerName, team: useTeam().name };

  function edit(body: WriteBody<'editMember'>) {
    // What an account may see and do must never seem changed before it is.
    const send = member.userId === null ? queue : sendNow;
    return send(member.teamId, { kind: 'editMember', id: member.id, body });
  }

  const change = useAction(async (kind: MemberChange) => {
    if (isOnlyManager(memberships, member)) refuse('last_manager');
    const isConfirmed = await confirm({
      title: t(`${kind}.title`, names),
      message: t(`${kind}.message`),
      action: t(`${kind}.action`),
      isDestructive: kind !== 'promote',
    });
    if (isConfirmed) await edit(CHANGES[kind]);
  });

  const restore = useAction(async () => {
    await edit({ active: true });
    toast(t('former.restored', names));
  });

  return { change, restore };
}
