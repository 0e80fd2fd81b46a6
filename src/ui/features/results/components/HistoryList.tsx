import type { FlashListRef } from '@shopify/flash-list';
import { GroupCell } from '@ui/shared/components/GroupCell';
import { LongList } from '@ui/shared/components/LongList';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { SPACE } from '@ui/shared/theme/tokens';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryFilter, HistoryItem } from '../hooks/useHistory';
import { useRoomForPictures } from '@ui/shared/team/useRoomForPictures';
import { PastMatchRow } from './PastMatchRow';

function YearHeading({ year, record }: HistoryItem & { kind: 'year' }) {
  const { t } = useTranslation('results');
  return (
    <Stack row wrap gap="xs" justify="space-between" style={styles.heading}>
      <Text role="heading" variant="section">
        {year}
      </Text>
      {record && (
        <Text variant="meta" tone="secondary">
          {t('history.record', record)}
        </Text>
      )}
    </Stack>
  );
}

function Line({ item, hasPicture }: { item: HistoryItem; hasPicture: boolean }) {
  if (item.kind === 'year') return <YearHeading {...item} />;
  return (
    <View style={item.isLast && styles.last}>
      <GroupCell isFirst={item.isFirst} isLast={item.isLast}>
        <PastMatchRow match={item.match} hasPicture={hasPicture} />
      </GroupCell>
    </View>
  );
}

/** The child stands in for an empty list. A new `filter` starts the list again from its top. */
type HistoryListProps = { items: HistoryItem[]; filter: HistoryFilter; children: ReactElement };

export function HistoryList({ items, filter, children }: HistoryListProps) {
  const { hasPicture, onLayout } = useRoomForPictures();
  const list = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <Stack grow onLayout={onLayout}>
      <LongList
        ref={list}
        data={items}
        renderItem={({ item }) => <Line item={item} hasPicture={hasPicture} />}
        keyExtractor={item => (item.kind === 'year' ? String(item.year) : item.match.id)}
        getItemType={item => item.kind}
        ListEmptyComponent={children}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.sm },
  last: { paddingBottom: SPACE.lg },
});
