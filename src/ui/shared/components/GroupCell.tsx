import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

type GroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a `RowGroup`, for lists that draw only the rows on screen. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  cell: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divided: { borderTopWidth: 1, borderColor: palette.border },
}));
