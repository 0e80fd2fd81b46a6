import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { typefaceFor, type Voice } from '../../theme/typefaces';
import { inCapitals } from '../../i18n/capitals';
import { fitLines } from './fitLines';

const SLACK_BEFORE = { left: 0, center: 0.5, right: 1 };
export type Align = keyof typeof SLACK_BEFORE;

const LINE_BOX = 1.3;

type FitTextProps = {
  text: string | number;
  color: string;
  /** The largest font size. */
  size: number;
  width: number;
  /** The most it may take, which is one line of `size` unless given. It takes only what it needs. */
  height?: number;
  voice?: Voice;
  align?: Align;
  /** Space between letters, in ems. */
  tracking?: number;
  /** Takes only the width that it needs, too. */
  hugs?: boolean;
};

/** Capitals that wrap and shrink until all of them fit, whatever the system's text size. */
export function FitText({
  text,
  color,
  size,
  width,
  height = size * 1.14,
  voice = 'display',
  align = 'center',
  tracking = 0,
  hugs,
}: FitTextProps) {
  const capitals = inCapitals(String(text), useTranslation().i18n.language);
  if (!capitals) return null;

  const face = typefaceFor(capitals, voice);
  const { lines, fontSize, ...fit } = fitLines(capitals, face, { width, height, size, tracking });
  const pitch = fontSize * face.leading;
  const frame = {
    width: hugs ? fit.width : width,
    height: fontSize * face.depth + pitch * (lines.length - 1),
  };
  // Phones clip text to its box, so each line gets one that is larger than its letters.
  const [padding, slack] = [fontSize / 4, fontSize * 2];
  const firstTop = fontSize * ((face.depth - LINE_BOX) / 2 - face.sag);
  const lineStyle = {
    ...face.style,
    color,
    fontSize,
    lineHeight: fontSize * LINE_BOX,
    letterSpacing: fontSize * tracking,
    textAlign: align,
    paddingHorizontal: padding,
    width: frame.width + slack + 2 * padding,
    left: -padding - (slack - fontSize * tracking) * SLACK_BEFORE[align],
  };
  return (
    <View testID="fitted" style={frame}>
      {lines.map((line, at) => (
        <Text
          key={at}
          allowFontScaling={false}
          style={[styles.line, lineStyle, { top: firstTop + at * pitch }]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute', includeFontPadding: false } });
