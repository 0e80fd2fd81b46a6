import type { ChoiceProps } from '@ui/shared/components/choice';
import type { IconName } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { useDialogs } from '@ui/shared/overlays/Dialogs';

/** A setting that shows its value, and its options in a sheet. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { icon: IconName }) {
  const { choose } = useDialogs();
  const choices = options.map(option => ({ ...option, isChosen: option.value === value }));

  async function pick() {
    const picked = await choose<Value>({ title: label, choices });
    if (picked !== undefined) onChange(picked);
  }

  const chosen = choices.find(({ isChosen }) => isChosen);
  return <Row icon={icon} title={label} value={chosen?.label} onPress={pick} />;
}
