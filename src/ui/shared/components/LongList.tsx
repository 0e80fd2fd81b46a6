import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';

// Rows come and go by sync and by filter, and the list should not scroll to follow them.
const STAYS_PUT = { disabled: true };
const DRAWN_BEYOND_SCREEN = 250;

/** A list that draws only the rows on screen, for a `Screen` that `hasOwnScroll`. */
export function LongList<Item>(list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAWN_BEYOND_SCREEN}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={STAYS_PUT}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.xl } });
