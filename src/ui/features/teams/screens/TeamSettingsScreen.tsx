import { LIMITS } from '@turnout/core/model/limits';
import { Screen } from '@ui/shared/components/Screen';
import { Section } from '@ui/shared/components/Section';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { StepperField } from '@ui/shared/forms/StepperField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useTranslation } from 'react-i18next';

import { ColorField } from '../components/ColorField';
import { CrestField } from '../components/CrestField';
import { CurrencyField } from '../components/CurrencyField';
import { DeleteTeamButton } from '../components/DeleteTeamButton';
import { SportField } from '../components/SportField';
import { TimeZoneField } from '../components/TimeZoneField';
import { useTeamSettings } from '../hooks/useTeamSettings';

export function TeamSettingsScreen() {
  const { t } = useTranslation(['teams', 'common']);
  const { form, crest, changeSport } = useTeamSettings();
  const { control } = form;
  return (
    <Screen
      title={t('settings.title')}
      footer={<SubmitButton label={t('common:save')} form={form} isWaiting={crest.isRunning} />}
    >
      <CrestField team={form.watch()} upload={crest} />
      <BoundText control={control} name="name" label={t('name')} autoCapitalize="words" />
      <Bound control={control} name="sport">
        {({ value }) => <SportField value={value} onChange={changeSport} />}
      </Bound>
      <Bound control={control} name="color">
        {field => <ColorField {...field} />}
      </Bound>

      <Section title={t('settings.matches')} />
      <Bound control={control} name="minPlayers">
        {field => (
          <StepperField
            label={t('settings.minPlayers')}
            min={1}
            max={LIMITS.memberships}
            {...field}
          />
        )}
      </Bound>
      <BoundText
        control={control}
        name="maxPlayers"
        inputMode="numeric"
        {...t('settings.maxPlayers', { returnObjects: true })}
      />
      <Bound control={control} name="timeZone">
        {field => <TimeZoneField {...field} />}
      </Bound>

      <Section title={t('settings.money')} />
      <Bound control={control} name="currency">
        {field => <CurrencyField {...field} />}
      </Bound>
      <BoundText
        control={control}
        name="paymentNote"
        multiline
        {...t('settings.paymentNote', { returnObjects: true })}
      />
      <DeleteTeamButton />
    </Screen>
  );
}
