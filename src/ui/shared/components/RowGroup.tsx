import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { Card } from './Card';

/** A card of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  group: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderColor: palette.border },
}));
