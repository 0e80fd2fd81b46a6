import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { Stack } from '@ui/shared/components/Stack';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useOpenTeamId } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { JoinedTeamRow } from '../components/JoinedTeamRow';
import { useEnterTeam } from '../hooks/useEnterTeam';
import { useTeamList } from '../hooks/useTeamList';

export function TeamPickerScreen() {
  const { t } = useTranslation(['teams', 'common']);
  const { navigate } = useNavigator();
  const list = useTeamList();
  const isOverTeam = useOpenTeamId() !== undefined;
  const enter = useAction(useEnterTeam());
  const retry = useAction(useSession().syncAccount);

  const create = {
    icon: 'plus',
    label: t('create.action'),
    onPress: () => navigate('CreateTeam'),
  } as const;
  const join = {
    kind: 'secondary',
    icon: 'login-variant',
    label: t('join.action'),
    onPress: () => navigate('JoinTeam'),
  } as const;

  return (
    <Screen
      kind={isOverTeam ? 'pushed' : 'first'}
      title={t(list.kind === 'empty' ? 'picker.welcome' : 'picker.title')}
      actions={
        <RoundButton
          icon="cog-outline"
          label={t('common:tabs.Settings')}
          onPress={() => navigate('AccountSettings')}
        />
      }
    >
      {list.kind === 'loading' && <Skeleton rows={2} />}
      {list.kind === 'offline' && (
        <EmptyState icon="cloud-off-outline" {...t('picker.offline', { returnObjects: true })}>
          <Button label={t('common:tryAgain')} isBusy={retry.isRunning} onPress={retry.run} />
        </EmptyState>
      )}
      {list.kind === 'empty' && (
        <>
          <EmptyState icon="shield-plus-outline" {...t('picker.running', { returnObjects: true })}>
            <Button {...create} />
          </EmptyState>
          <EmptyState
            icon="ticket-confirmation-outline"
            {...t('picker.invited', { returnObjects: true })}
          >
            <Button {...join} />
          </EmptyState>
        </>
      )}
      {list.kind === 'ready' && (
        <>
          <RowGroup>
            {list.teams.map(state => (
              <JoinedTeamRow
                key={state.team.id}
                state={state}
                onPress={() => enter.run(state.team.id)}
              />
            ))}
          </RowGroup>
          <Stack row wrap gap="sm">
            <Button grow kind="secondary" {...create} />
            <Button grow {...join} />
          </Stack>
        </>
      )}
    </Screen>
  );
}
