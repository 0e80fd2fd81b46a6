import { Switch } from 'react-native';

import { usePalette } from '../theme/theme';
import type { IconName } from './Icon';
import { Row } from './Row';

type SwitchRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { accent, outline, onHero } = usePalette();
  // The browser's switch takes the colour of its thumb under a second name.
  const thumb = { thumbColor: onHero, activeThumbColor: onHero };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: accent, false: outline }}
          ios_backgroundColor={outline}
          {...thumb}
        />
      }
    />
  );
}
