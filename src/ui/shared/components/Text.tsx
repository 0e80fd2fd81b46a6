import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '../theme/theme';
import { TYPE, type Tone } from '../theme/tokens';

type TextProps = NativeTextProps & { variant?: keyof typeof TYPE; tone?: Tone; centered?: boolean };

// Large type grows less with the system's text size than small type does.
const LARGE_TYPE = 24;

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  const textAlign = centered ? 'center' : undefined;
  const type = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={type.fontSize > LARGE_TYPE ? 1.2 : 2}
      style={[type, { color, textAlign }, style]}
      {...rest}
    />
  );
}
