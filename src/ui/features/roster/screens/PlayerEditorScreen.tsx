import { Screen } from '@ui/shared/components/Screen';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '../components/PhotoField';
import { PositionField } from '../components/PositionField';
import { usePlayerEditor } from '../hooks/usePlayerEditor';

export function PlayerEditorScreen({ route }: ScreenProps<'PlayerEditor'>) {
  const { t } = useTranslation(['roster', 'common']);
  const membershipId = route.params?.membershipId;
  const { form, photo, alsoWearing } = usePlayerEditor(membershipId);
  return (
    <Screen
      title={t(membershipId ? 'editor.editTitle' : 'editor.addTitle')}
      footer={<SubmitButton label={t('common:save')} form={form} isWaiting={photo.isRunning} />}
    >
      <PhotoField player={form.watch()} upload={photo} />
      <BoundText
        control={form.control}
        name="playerName"
        label={t('editor.name')}
        autoFocus={!membershipId}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundText
        control={form.control}
        name="shirtNumber"
        label={t('editor.shirtNumber')}
        hint={alsoWearing && t('editor.numberTaken', { name: alsoWearing.playerName })}
        inputMode="numeric"
      />
      <Bound control={form.control} name="position">
        {field => <PositionField {...field} />}
      </Bound>
    </Screen>
  );
}
