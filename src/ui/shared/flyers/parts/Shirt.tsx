import { G, Path } from 'react-native-svg';

import { readableOn } from '../../theme/colors';
import { BLACK } from '../palette';
import { FitText } from '../text/FitText';
import { Art } from './Art';
import { Box } from './Box';

const BODY =
  'M37 6Q50 12 63 6L78 11Q84 13 87 20L98 42 82 50 76 38Q74 66 77 93Q50 98 23 93Q26 66 24 38L18 50 2 42 13 20Q16 13 22 11Z';
const TRIM =
  'M37 6Q50 12 63 6L67 7.4Q50 18 33 7.4ZM98 42 82 50 80.2 46.4 96.2 38.4ZM2 42 18 50 19.8 46.4 3.8 38.4Z';
const FOLDS =
  'M76 38Q73 24 78 11Q68 26 70 50Q71 76 62 95.2Q70 94.4 77 93Q74 66 76 38ZM24 38Q27 24 22 11Q30 24 27.5 44Q27 70 23 93Q26 66 24 38Z';

/** `edge` outlines it, for a ground that may be near its own colour. */
type ShirtProps = { mark: string; size: number; color: string; ink?: string; edge?: string };

export function Shirt({ mark, size, color, ink = readableOn(color), edge }: ShirtProps) {
  return (
    <Box width={size} height={size}>
      <Art size={{ width: size, height: size }}>
        <G transform={`scale(${size / 100})`}>
          <Path d={BODY} fill={color} />
          <Path d={FOLDS} fill={BLACK} opacity={0.11} />
          <Path d={TRIM} fill={ink} opacity={0.85} />
          {!!edge && (
            <Path d={BODY} fill="none" stroke={edge} strokeWidth={2.2} strokeLinejoin="round" />
          )}
        </G>
      </Art>
      <FitText text={mark} color={ink} size={size * 0.44} width={size * 0.4} />
    </Box>
  );
}
