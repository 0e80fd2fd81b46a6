import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import type { ChoiceProps } from '../components/choice';
import { Sheet } from '../overlays/Sheet';
import { themedStyles, usePalette } from '../theme/theme';
import { SPACE, TYPE } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';

type Plain = string | number;

function SystemPicker<Value extends Plain>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Picker
      // On phones it passes no `aria-label` on.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // By index, since a browser hands every value back as text.
      onValueChange={(_value, index) => onChange(options[index]?.value ?? value)}
      dropdownIconColor={palette.secondary}
      style={Platform.OS === 'ios' ? undefined : styles.inline}
      itemStyle={styles.wheelItem}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** The picker of iOS is a tall wheel, so it opens in a sheet. */
function WheelInSheet<Value extends Plain>(choice: ChoiceProps<Value>) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find(option => option.value === choice.value)?.label;
  return (
    <>
      <FieldButton
        aria-label={choice.label}
        aria-valuetext={chosen}
        onPress={() => setIsOpen(true)}
        text={chosen}
        icon="chevron-down"
      />
      <Sheet title={choice.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SystemPicker {...choice} />
        <Button label={t('done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function SelectField<Value extends Plain>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: FieldProps & ChoiceProps<Value>) {
  const Control = Platform.OS === 'ios' ? WheelInSheet : SystemPicker;
  return (
    <Field label={label} hint={hint} error={error}>
      <Control label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

const useStyles = themedStyles(palette => ({
  inline: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    marginHorizontal: SPACE.sm,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.card,
  },
  wheelItem: { color: palette.text },
}));
