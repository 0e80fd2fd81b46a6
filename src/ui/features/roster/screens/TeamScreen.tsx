import { managesTeam, rosterOf, type Membership } from '@turnout/core/model/membership';
import { Button } from '@ui/shared/components/Button';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useIsManager, useMe, useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormerPlayers } from '../components/FormerPlayers';
import { MemberChangeRow } from '../components/MemberChangeRow';
import { MemberRow } from '../components/MemberRow';
import { MergeSuggestion } from '../components/MergeSuggestion';
import { TeamCard } from '../components/TeamCard';

const managersFirst = (a: Membership, b: Membership) =>
  Number(managesTeam(b)) - Number(managesTeam(a));

export function TeamScreen() {
  const { t } = useTranslation(['roster', 'common', 'teams']);
  const { navigate } = useNavigator();
  const me = useMe();
  const isManager = useIsManager();
  const memberships = useTable('memberships');
  const roster = useMemo(() => rosterOf(memberships).sort(managersFirst), [memberships]);
  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Team')}
      actions={
        isManager && (
          <RoundButton
            icon="pencil-outline"
            label={t('teams:settings.title')}
            onPress={() => navigate('TeamSettings')}
          />
        )
      }
    >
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
        <RowGroup>
          {roster.map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </Section>
      {isManager && <FormerPlayers />}
      <RowGroup>
        <MemberChangeRow member={me} kind="leave" />
      </RowGroup>
    </Screen>
  );
}
