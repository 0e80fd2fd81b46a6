import { nameEntry } from '@turnout/core/model/account';
import { Screen } from '@ui/shared/components/Screen';
import { NameField } from '@ui/shared/forms/NameField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useEditorForm } from '@ui/shared/forms/useEditorForm';
import { useUser } from '@ui/shared/hooks/useSession';
import { useTranslation } from 'react-i18next';

import { useRename } from '../hooks/useRename';

export function AccountNameScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { displayName } = useUser();
  const rename = useRename();
  const form = useEditorForm(nameEntry, { displayName }, async (typed, close) => {
    await rename(typed.displayName);
    close();
  });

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
