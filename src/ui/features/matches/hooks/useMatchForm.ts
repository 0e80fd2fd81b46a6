import type { MatchEntry } from '@turnout/core/schedule/matchEntry';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useNavigator } from '@ui/shared/navigation/routes';

import { matchForm, type MatchFormValues } from '../matchForm';

export type MatchEditing = {
  initial: MatchFormValues;
  /** False if the user backed out of a question, which leaves the form open. */
  save(entry: MatchEntry): Promise<boolean>;
};

export function useMatchForm({ initial, save }: MatchEditing) {
  const navigator = useNavigator();
  const form = useSchemaForm(matchForm, initial, async (entry): Promise<void> => {
    if (!(await save(entry))) return;
    markSaved();
    navigator.goBack();
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  return form;
}

export type MatchFormProps = { form: ReturnType<typeof useMatchForm> };
