import type { Membership } from '@turnout/core/model/membership';
import { Row } from '@ui/shared/components/Row';
import { useTranslation } from 'react-i18next';

import { useMemberActions, type MemberChange } from '../hooks/useMemberActions';

const LOOKS = {
  promote: { icon: 'shield-account-outline' },
  demote: { icon: 'shield-off-outline' },
  stepDown: { icon: 'shield-off-outline' },
  remove: { icon: 'account-remove-outline', isDestructive: true },
  leave: { icon: 'logout', isDestructive: true },
} as const;

export function MemberChangeRow({ member, kind }: { member: Membership; kind: MemberChange }) {
  const { t } = useTranslation('roster');
  const { change } = useMemberActions(member);
  return (
    <Row
      {...LOOKS[kind]}
      title={t(`${kind}.label`)}
      trailing={null}
      isBusy={change.isRunning}
      onPress={() => change.run(kind)}
    />
  );
}
