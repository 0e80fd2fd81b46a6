import { TextField, type TextFieldProps } from '@ui/shared/forms/TextField';
import { StyleSheet } from 'react-native';

/** Keeps its height, so that a long paste does not push the rest of the screen away. */
export function PasteField(props: TextFieldProps) {
  return (
    <TextField multiline autoCorrect={false} spellCheck={false} style={styles.input} {...props} />
  );
}

const styles = StyleSheet.create({ input: { height: 140 } });
