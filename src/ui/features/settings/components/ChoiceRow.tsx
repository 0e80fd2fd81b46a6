import type { ChoiceProps } from '@ui/shared/components/choice';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Sheet } from '@ui/shared/overlays/Sheet';
import { useState } from 'react';

/** A setting that shows its value, and its options in a sheet. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Row icon={icon} title={label} value={chosen?.label} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {options.map(option => (
            <Row
              key={option.label}
              role="radio"
              aria-checked={option === chosen}
              title={option.label}
              trailing={option === chosen ? <Icon name="check" tone="accent" /> : null}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
