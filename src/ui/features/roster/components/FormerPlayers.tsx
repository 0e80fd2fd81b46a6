import { byPlayerName } from '@turnout/core/model/membership';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import { RestoreButton } from './RestoreButton';

export function FormerPlayers() {
  const { t } = useTranslation('roster');
  const former = Object.values(useTable('memberships')).filter(member => !member.active);
  if (former.length === 0) return null;
  return (
    <Section title={t('former.title')}>
      <RowGroup>
        {former.sort(byPlayerName).map(member => (
          <Stack key={member.id} row gap="sm">
            <Stack grow>
              <MemberRow member={member} />
            </Stack>
            <RestoreButton member={member} />
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}
