import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { RoundButton } from '../components/RoundButton';
import { Stack } from '../components/Stack';
import { themedStyles, useScheme } from '../theme/theme';
import { FONTS, RADIUS, TOUCH_SIZE, TYPE } from '../theme/tokens';

type StepperProps = {
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max: number;
  /** In the size of a score. */
  isLarge?: boolean;
};

/** The number can also be typed. A typed one may be out of range, for the form to say so. */
export function Stepper({ label, value, onChange, min = 0, max, isLarge }: StepperProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const scheme = useScheme();
  const [isBlank, setIsBlank] = useState(false);

  function change(next: number | undefined) {
    setIsBlank(next === undefined);
    onChange(next ?? min);
  }

  return (
    <Stack row>
      <RoundButton
        icon="minus"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectTextOnFocus
        maxLength={3}
        maxFontSizeMultiplier={isLarge ? 1 : 1.1}
        value={isBlank ? '' : String(value)}
        onChangeText={typed => /^\d*$/.test(typed) && change(typed ? Number(typed) : undefined)}
        onBlur={() => setIsBlank(false)}
        style={[
          styles.number,
          isLarge && value < 100 && styles.large,
          (value < min || value > max) && styles.wrong,
        ]}
      />
      <RoundButton
        icon="plus"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  number: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.control,
    outlineColor: palette.accent,
    outlineOffset: -3,
    fontFamily: FONTS.display,
    fontSize: TYPE.figure.fontSize,
    textAlign: 'center',
    color: palette.text,
  },
  large: { height: TYPE.score.lineHeight, fontSize: TYPE.score.fontSize },
  wrong: { color: palette.danger },
}));
