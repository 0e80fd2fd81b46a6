import { DEFAULT_TEAM_COLOR } from '@turnout/core/writes/team';
import { Screen } from '@ui/shared/components/Screen';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useTranslation } from 'react-i18next';

import { CrestField } from '../components/CrestField';
import { SportField } from '../components/SportField';
import { TimeZoneField } from '../components/TimeZoneField';
import { useCreateTeam } from '../hooks/useCreateTeam';

export function CreateTeamScreen() {
  const { t } = useTranslation('teams');
  const { form, crest } = useCreateTeam();
  return (
    <Screen
      title={t('create.title')}
      footer={<SubmitButton label={t('create.action')} form={form} isWaiting={crest.isRunning} />}
    >
      <CrestField team={{ ...form.watch(), color: DEFAULT_TEAM_COLOR }} upload={crest} />
      <BoundText
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Bound control={form.control} name="sport">
        {field => <SportField {...field} />}
      </Bound>
      <Bound control={form.control} name="timeZone">
        {field => <TimeZoneField {...field} />}
      </Bound>
    </Screen>
  );
}
