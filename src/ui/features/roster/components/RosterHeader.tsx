import type { Membership } from '@turnout/core/model/membership';
import { Button } from '@ui/shared/components/Button';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { MergeSuggestion } from './MergeSuggestion';
import { TeamCard } from './TeamCard';

export function RosterHeader({ roster }: { roster: Membership[] }) {
  const { t } = useTranslation('roster');
  const { navigate } = useNavigator();
  const isManager = useIsManager();
  return (
    <Stack gap="md">
      <TeamCard playerCount={roster.length} />
      {isManager && <MergeSuggestion roster={roster} />}
      <Section title={t('roster')}>
        {roster.length === 1 && <Text tone="secondary">{t('alone')}</Text>}
        {isManager && (
          <Stack row wrap gap="sm">
            <Button
              grow
              kind="secondary"
              icon="account-plus-outline"
              label={t('addPlayer')}
              onPress={() => navigate('PlayerEditor')}
            />
            <Button
              grow
              kind="secondary"
              icon="clipboard-text-outline"
              label={t('pasteList')}
              onPress={() => navigate('ImportRoster')}
            />
          </Stack>
        )}
      </Section>
    </Stack>
  );
}
