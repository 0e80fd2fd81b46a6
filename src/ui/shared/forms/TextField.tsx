import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, usePalette, useScheme } from '../theme/theme';
import { SPACE, TYPE } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onBlur'> & {
    value: string;
    onChange(value: string): void;
    onBlur?(): void;
    ref?: Ref<ComponentRef<typeof TextInput>>;
    /** Inside the outline, after the text: a unit, or a button. */
    trailing?: ReactNode;
    /** In large, spaced type. */
    isCode?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  onChange,
  onBlur,
  trailing,
  isCode,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.outline}
        submitBehavior={input.enterKeyHint === 'next' ? 'submit' : undefined}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && styles.multiline, isCode && styles.code, style]}
        {...input}
      />
      {trailing}
    </Field>
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    padding: SPACE.md,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  code: { ...TYPE.figure, letterSpacing: SPACE.sm, textAlign: 'center' },
}));
