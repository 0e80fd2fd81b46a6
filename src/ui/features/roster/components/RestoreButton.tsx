import type { Membership } from '@turnout/core/model/membership';
import { canRestore } from '@turnout/core/writes/roster';
import { Button } from '@ui/shared/components/Button';
import { useTranslation } from 'react-i18next';

import { useMemberActions } from '../hooks/useMemberActions';

export function RestoreButton({ member }: { member: Membership }) {
  const { t } = useTranslation('roster');
  const { restore } = useMemberActions(member);
  if (!canRestore(member)) return null;
  return (
    <Button
      kind="secondary"
      label={t('former.restore')}
      aria-label={t('former.restoreNamed', { name: member.playerName })}
      isBusy={restore.isRunning}
      onPress={restore.run}
    />
  );
}
