import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { useNavigator } from '../navigation/routes';
import { useDiscardGuard } from './useDiscardGuard';
import { useSchemaForm } from './useSchemaForm';

/** Leaves an editor with no question asked: back, unless `leave` leads elsewhere. */
export type CloseEditor = (leave?: () => void) => void;

/** The form of a screen that asks before it drops changes. `save` calls `close` once they are stored. */
export function useEditorForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  save: (values: Output, close: CloseEditor) => Promise<unknown>,
) {
  const { goBack, isFocused } = useNavigator();
  const form = useSchemaForm(schema, defaultValues, values => save(values, close));
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function close(leave = goBack): void {
    markSaved();
    // The user may have left during a slow save, and the screen they are on now has to stay.
    if (isFocused()) leave();
  }

  return form;
}
