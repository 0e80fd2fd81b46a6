import { SPORT_TRAITS, type PitchArt, type Sport } from '@turnout/core/model/sports';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const HALFWAY = 'M180 0V240';
const circle = (radius: number) =>
  `M${180 - radius} 120a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Each pitch from above, 360 by 240, with its ends at the left and right. */
export const PITCH_PATHS: Record<PitchArt, string> = {
  soccer: `${HALFWAY}${circle(42)}M0 50H58V190H0M0 88H22V152H0M58 94a34 34 0 0 1 0 52M360 50H302V190H360M360 88H338V152H360M302 94a34 34 0 0 0 0 52`,
  basketball: `${HALFWAY}${circle(30)}M0 22H28a98 98 0 0 1 0 196H0M0 88H74V152H0M74 92a28 28 0 0 1 0 56M360 22H332a98 98 0 0 0 0 196H360M360 88H286V152H360M286 92a28 28 0 0 0 0 56`,
  volleyball: `${HALFWAY}M24 36H336V204H24ZM128 36V204M232 36V204`,
  hall: `${HALFWAY}${circle(30)}M0 40a62 62 0 0 1 62 62v36a62 62 0 0 1-62 62M360 40a62 62 0 0 0-62 62v36a62 62 0 0 0 62 62`,
  plain: `${HALFWAY}${circle(42)}`,
};

/** Fills its parent with the lines of the sport's pitch. */
export function PitchLines({
  sport,
  color,
  opacity,
}: {
  sport: Sport;
  color: string;
  opacity: number;
}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Path
          d={PITCH_PATHS[SPORT_TRAITS[sport].pitch]}
          fill="none"
          stroke={color}
          strokeOpacity={opacity}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
