import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { SPACE } from '../theme/tokens';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(field: TextFieldProps) {
  return (
    <TextField
      inputMode="search"
      enterKeyHint="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      trailing={
        <View style={styles.magnifier}>
          <Icon name="magnify" tone="secondary" />
        </View>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ magnifier: { alignSelf: 'center', paddingRight: SPACE.md } });
