import { View, type ViewProps } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
