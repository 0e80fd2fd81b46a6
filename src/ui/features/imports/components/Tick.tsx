import { Icon } from '@ui/shared/components/Icon';

export function Tick({ isOn }: { isOn: boolean }) {
  return (
    <Icon
      name={isOn ? 'check-circle' : 'circle-outline'}
      size={24}
      tone={isOn ? 'accent' : 'outline'}
    />
  );
}
