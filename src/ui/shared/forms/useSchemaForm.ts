import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@turnout/core/wording/describeIssue';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useErrorText } from '../i18n/useErrorText';

/** A form checked by a zod schema. If `save` throws, the form keeps its values and `failure` says why. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  save: (values: Output) => Promise<unknown>,
) {
  const { t } = useTranslation('fields');
  const errorText = useErrorText();
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
  const submit = form.handleSubmit(values =>
    save(values).catch(error => form.setError('root', { message: errorText(error) })),
  );
  const { errors, isSubmitting } = form.formState;
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    isSaving: isSubmitting,
    failure: errors.root?.message,
  };
}
