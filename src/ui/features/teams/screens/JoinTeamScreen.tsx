import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { Bound } from '@ui/shared/forms/Bound';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { TextField } from '@ui/shared/forms/TextField';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { useJoinTeam } from '../hooks/useJoinTeam';

export function JoinTeamScreen({ route }: ScreenProps<'JoinTeam'>) {
  const { t } = useTranslation('teams');
  const linkedCode = route.params?.code;
  const { form, codeIn } = useJoinTeam(linkedCode);
  return (
    <Screen title={t('join.title')} footer={<SubmitButton label={t('join.action')} form={form} />}>
      <EmptyState
        icon="ticket-confirmation-outline"
        {...t(linkedCode ? 'join.linked' : 'join.typed', { returnObjects: true })}
      >
        <Bound control={form.control} name="code">
          {field => (
            <TextField
              {...field}
              onChange={typed => field.onChange(codeIn(typed))}
              label={t('join.code')}
              autoFocus={!linkedCode}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={form.submit}
              isCode
            />
          )}
        </Bound>
      </EmptyState>
    </Screen>
  );
}
