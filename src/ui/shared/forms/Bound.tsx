import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Binding<Values extends FieldValues, Name, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
};

type BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = Binding<
  Values,
  Name,
  Output
> & {
  children(
    field: Pick<ControllerRenderProps<Values, Name>, 'value' | 'onChange'> & { error?: string },
  ): ReactNode;
};

/** Ties any input to a form's field: `{field => <SelectField {...field} />}`. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  children,
  ...binding
}: BoundProps<Values, Name, Output>) {
  const { field, fieldState } = useController(binding);
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}

export type BoundTextProps<Values extends FieldValues, Output> = Binding<
  Values,
  FieldPathByValue<Values, string | number | undefined>,
  Output
> &
  Omit<TextFieldProps, 'value' | 'onChange'>;

/** A text field of a form. It takes the focus when it is the first with an error. */
export function BoundText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundTextProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
