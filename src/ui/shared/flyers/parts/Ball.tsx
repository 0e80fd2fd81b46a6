import type { Sport } from '@turnout/core/model/sports';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Box } from './Box';
import { star } from './shapes';

/** One sector of a ball of radius 50, which is repeated all the way round. */
type Design = { sectors: number; seams?: string; patches?: string };

const PANELLED: Design = {
  sectors: 5,
  seams: 'M0-18V-33M15-41.5 34.8-27.1',
  patches: 'M0 0V-18L17.1-5.6ZM0-33 15-41.5 13-48.3A50 50 0 0 0-13-48.3L-15-41.5Z',
};

const DESIGNS: Record<Sport, Design> = {
  soccer: PANELLED,
  futsal: PANELLED,
  handball: PANELLED,
  basketball: { sectors: 2, seams: 'M0 0V-50M0 0H50M35-35.5C14-16 14 16 35 35.5' },
  volleyball: {
    sectors: 3,
    seams: 'M0 0Q-9-27 6-49.6M17.6 6.3Q8-20 24-43.8M31.3 17.1Q26-9 39-31.3',
  },
  other: { sectors: 1, patches: star([0, 0], 36) },
};

type BallProps = { sport: Sport; size: number; color: string; fill?: string };

export function Ball({ sport, size, color, fill = 'none' }: BallProps) {
  const { sectors, seams, patches } = DESIGNS[sport];
  return (
    <Box>
      <Svg width={size} height={size} viewBox="-54 -54 108 108">
        <Circle r={52.5} fill={fill} />
        <G stroke={color} strokeWidth={size < 60 ? 6 : 2} strokeLinejoin="round">
          <Circle r={50} fill="none" />
          {Array.from({ length: sectors }, (_, at) => (
            <G key={at} transform={`rotate(${14 + (360 * at) / sectors})`}>
              {!!seams && <Path d={seams} fill="none" />}
              {!!patches && <Path d={patches} fill={color} />}
            </G>
          ))}
        </G>
      </Svg>
    </Box>
  );
}
