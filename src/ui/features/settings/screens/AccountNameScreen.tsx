import { nameEntry } from '@turnout/core/model/account';
import { Screen } from '@ui/shared/components/Screen';
import { NameField } from '@ui/shared/forms/NameField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useUser } from '@ui/shared/hooks/useSession';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { useRename } from '../hooks/useRename';

export function AccountNameScreen({ navigation }: ScreenProps<'AccountName'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { displayName } = useUser();
  const rename = useRename();
  const form = useSchemaForm(nameEntry, { displayName }, async (typed): Promise<void> => {
    await rename(typed.displayName);
    markSaved();
    navigation.goBack();
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen title={t('name.title')} footer={<SubmitButton label={t('common:save')} form={form} />}>
      <NameField
        autoFocus
        control={form.control}
        name="displayName"
        hint={t('name.hint')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
