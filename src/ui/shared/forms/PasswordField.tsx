import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACE, TOUCH_SIZE } from '../theme/tokens';
import { BoundText, type BoundTextProps } from './Bound';

/** `isNew` lets the phone's password manager offer to make one up. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: BoundTextProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('auth');
  const [isShown, setIsShown] = useState(false);
  return (
    <BoundText
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('passwordHint') : undefined}
      trailing={
        <Touchable
          aria-label={t(isShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsShown(!isShown)}
          style={styles.eye}
        >
          <Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} tone="secondary" />
        </Touchable>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  eye: { width: TOUCH_SIZE + SPACE.xs, alignItems: 'center', justifyContent: 'center' },
});
