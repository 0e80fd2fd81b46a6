import { SPORT_TRAITS, type Sport } from '@turnout/core/model/sports';
import { Path } from 'react-native-svg';

import { PITCH_PATHS } from '../../team/PitchLines';
import { rectangle } from './shapes';

export const PITCH = { length: 360, breadth: 240 };

/** `place` is an SVG transform of the pitch, which starts with its centre spot at the origin. */
type PitchProps = { sport: Sport; place: string; color: string; opacity: number };

export function Pitch({ sport, place, color, opacity }: PitchProps) {
  return (
    <Path
      d={PITCH_PATHS[SPORT_TRAITS[sport].pitch] + rectangle(0, 0, PITCH.length, PITCH.breadth)}
      transform={`${place} translate(${-PITCH.length / 2} ${-PITCH.breadth / 2})`}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={1.2}
    />
  );
}
