import { byPlayerName, managesTeam, type Membership } from '@turnout/core/model/membership';
import { canMerge } from '@turnout/core/writes/merge';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { useMe, useTable } from '@ui/shared/hooks/useTeam';
import { useTranslation } from 'react-i18next';

import { MemberChangeRow } from './MemberChangeRow';
import { MergeRow } from './MergeRow';

/** What a manager can do with one member. */
export function ManageMember({ member }: { member: Membership }) {
  const { t } = useTranslation('roster');
  const isMe = useMe().id === member.id;
  const candidates = Object.values(useTable('memberships'))
    .filter(other => canMerge(member, other))
    .sort(byPlayerName);
  const isManager = managesTeam(member);
  const isPromotable = !isManager && managesTeam({ ...member, role: 'manager' });
  if (!member.active && candidates.length === 0) return null;
  return (
    <Section title={t('player.manage')}>
      <RowGroup>
        {isPromotable && <MemberChangeRow member={member} kind="promote" />}
        {isManager && <MemberChangeRow member={member} kind={isMe ? 'stepDown' : 'demote'} />}
        {candidates.length > 0 && <MergeRow member={member} candidates={candidates} />}
        {member.active && <MemberChangeRow member={member} kind={isMe ? 'leave' : 'remove'} />}
      </RowGroup>
    </Section>
  );
}
