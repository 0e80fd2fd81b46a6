import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Row';

type TickProps = { isChecked: boolean; checkedIcon?: IconName };

export function Tick({ isChecked, checkedIcon = 'check-circle' }: TickProps) {
  return (
    <Icon
      name={isChecked ? checkedIcon : 'circle-outline'}
      size={26}
      tone={isChecked ? 'accent' : 'outline'}
    />
  );
}

/** A row that is a checkbox. Its tick stands at the end, or at the start if the end is taken. */
export function CheckRow({ isChecked, checkedIcon, ...row }: RowProps & TickProps) {
  const tick = <Tick isChecked={isChecked} checkedIcon={checkedIcon} />;
  return (
    <Row
      {...row}
      {...(row.trailing ? { leading: tick } : { trailing: tick })}
      role="checkbox"
      aria-checked={isChecked}
    />
  );
}
