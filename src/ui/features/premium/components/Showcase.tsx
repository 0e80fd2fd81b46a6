import { useTeam } from '@ui/shared/hooks/useTeam';
import { useWidth } from '@ui/shared/hooks/useWidth';
import { TurfCard } from '@ui/shared/team/TurfCard';
import { themedStyles } from '@ui/shared/theme/theme';
import { SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type ShowcaseProps<Item> = {
  /** The first stands in front. */
  items: Item[];
  renderItem(item: Item, width: number): ReactNode;
  children: ReactNode;
};

const PLACES = [
  { share: 0.41, style: { zIndex: 1 } },
  { share: 0.33, style: { left: '1%', transform: [{ rotate: '-7deg' }] } },
  { share: 0.33, style: { right: '1%', transform: [{ rotate: '7deg' }] } },
] as const;

/** A card with three pieces of the team's own artwork, fanned out above its text. */
export function Showcase<Item>({ items, renderItem, children }: ShowcaseProps<Item>) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  return (
    <TurfCard sport={useTeam().sport}>
      <View style={styles.fan} onLayout={onLayout}>
        {PLACES.map(({ share, style }, at) => {
          const item = items[at];
          return item && width ? (
            <View key={at} style={[styles.piece, style]}>
              {renderItem(item, Math.round(width * share))}
            </View>
          ) : null;
        })}
      </View>
      {children}
    </TurfCard>
  );
}

const useStyles = themedStyles(palette => ({
  fan: { aspectRatio: 1.85, alignItems: 'center', justifyContent: 'center' },
  piece: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: SPACE.sm,
    borderColor: palette.onHero,
  },
}));
