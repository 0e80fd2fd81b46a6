import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { usePalette } from '../theme/theme';
import type { Tone } from '../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
