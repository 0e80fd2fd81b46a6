import type { Sport } from '@turnout/core/model/sports';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Turf } from './Turf';

/** The green card that heads a screen, with the lines of the sport's pitch if one is given. */
export function TurfCard({ sport, children }: { sport?: Sport; children: ReactNode }) {
  return (
    <View style={useStyles().card}>
      <Turf sport={sport} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.heroBottom,
  },
}));
