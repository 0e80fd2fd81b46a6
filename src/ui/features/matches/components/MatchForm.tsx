import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { BoundText } from '@ui/shared/forms/Bound';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchForm, type MatchEditing } from '../hooks/useMatchForm';
import { KickOffFields } from './KickOffFields';
import { VenueFields } from './VenueFields';

export function MatchForm({ isNew = false, initial, save }: MatchEditing & { isNew?: boolean }) {
  const { t } = useTranslation(['matches', 'common']);
  const form = useMatchForm({ initial, save });
  const hadCap = initial.maxPlayers !== '';
  const [showsCap, setShowsCap] = useState(hadCap);
  const { control } = form;
  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      footer={<SubmitButton label={t('common:save')} form={form} />}
    >
      <BoundText
        control={control}
        name="opponent"
        label={t('editor.opponent')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <KickOffFields form={form} isNew={isNew} />
      <VenueFields form={form} isNew={isNew} />
      <BoundText
        control={control}
        name="durationMin"
        label={t('editor.duration')}
        inputMode="numeric"
      />
      <BoundText
        control={control}
        name="notes"
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        multiline
      />
      {showsCap ? (
        <BoundText
          control={control}
          name="maxPlayers"
          label={t('editor.cap')}
          hint={t('editor.capHint')}
          inputMode="numeric"
          autoFocus={!hadCap}
        />
      ) : (
        <Button
          kind="quiet"
          icon="account-lock-outline"
          label={t('editor.addCap')}
          onPress={() => setShowsCap(true)}
        />
      )}
    </Screen>
  );
}
