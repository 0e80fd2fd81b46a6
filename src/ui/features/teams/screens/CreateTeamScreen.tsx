import { DEFAULT_TEAM_COLOR } from '@turnout/core/writes/team';
import { Screen } from '@ui/shared/components/Screen';
import { Text } from '@ui/shared/components/Text';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useTranslation } from 'react-i18next';

import { CrestField } from '../components/CrestField';
import { SportField } from '../components/SportField';
import { useCreateTeam } from '../hooks/useCreateTeam';

export function CreateTeamScreen() {
  const { t } = useTranslation('teams');
  const { form, crest } = useCreateTeam();
  return (
    <Screen
      title={t('create.title')}
      footer={
        <SubmitButton
          label={t('create.action')}
          form={{ ...form, isSaving: form.isSaving || crest.isRunning }}
        />
      }
    >
      <BoundText
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Bound control={form.control} name="sport">
        {field => <SportField {...field} />}
      </Bound>
      <CrestField team={{ ...form.watch(), color: DEFAULT_TEAM_COLOR }} upload={crest} />
      <Text variant="meta" tone="secondary" centered>
        {t('create.fromPhone')}
      </Text>
    </Screen>
  );
}
