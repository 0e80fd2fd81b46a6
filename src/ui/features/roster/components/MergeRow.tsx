import type { Membership } from '@turnout/core/model/membership';
import { Row } from '@ui/shared/components/Row';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

import { useMemberFacts } from '../hooks/useMemberFacts';
import { useMerge } from '../hooks/useMerge';

export function MergeRow({ member, candidates }: { member: Membership; candidates: Membership[] }) {
  const { t } = useTranslation('roster');
  const { choose } = useDialogs();
  const factsOf = useMemberFacts();
  const merge = useMerge();

  async function chooseOther() {
    const other = await choose({
      title: t('merge.choose', { name: member.playerName }),
      choices: candidates.map(candidate => ({
        value: candidate,
        label: candidate.playerName,
        detail: factsOf(candidate),
        leading: <Avatar player={candidate} />,
      })),
    });
    if (other) await merge.run(member, other);
  }

  return (
    <Row
      icon="call-merge"
      title={t('merge.label')}
      detail={t('merge.detail')}
      onPress={chooseOther}
    />
  );
}
