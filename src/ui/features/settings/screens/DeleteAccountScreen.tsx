import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { SelectField } from '@ui/shared/forms/SelectField';
import { useTranslation } from 'react-i18next';

import { useAccountDeletion } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { handovers, successors, choose, deletion } = useAccountDeletion();
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          kind="danger"
          label={t('title')}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <RowGroup>
        <Row icon="account-remove-outline" {...t('goes', { returnObjects: true })} />
        <Row icon="history" {...t('stays', { returnObjects: true })} />
        <Row icon="crown-outline" {...t('subscription', { returnObjects: true })} />
      </RowGroup>
      {handovers.map(({ team, candidates }) => {
        const successorId = successors[team.id];
        return successorId ? (
          <SelectField
            key={team.id}
            label={t('successor', { team: team.name })}
            options={candidates.map(({ id, playerName }) => ({ value: id, label: playerName }))}
            value={successorId}
            onChange={id => choose(team.id, id)}
          />
        ) : (
          <Notice
            key={team.id}
            tone="warning"
            title={t('teamGoes', { team: team.name })}
            message={t('nobodyElse')}
          />
        );
      })}
    </Screen>
  );
}
