import { FlashList } from '@shopify/flash-list';
import { GroupCell } from '@ui/shared/components/GroupCell';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { SPACE } from '@ui/shared/theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryItem } from '../hooks/useHistory';
import { useRoomForPictures } from '../hooks/useRoomForPictures';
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

/** The child stands in for an empty list. */
export function HistoryList({ items, children }: { items: HistoryItem[]; children: ReactElement }) {
  const { hasPicture, onLayout } = useRoomForPictures();
  return (
    <Stack grow onLayout={onLayout}>
      <FlashList
        data={items}
        renderItem={({ item }) => <Line item={item} hasPicture={hasPicture} />}
        keyExtractor={item => (item.kind === 'year' ? String(item.year) : item.match.id)}
        getItemType={item => item.kind}
        ListEmptyComponent={children}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.sm },
  last: { paddingBottom: SPACE.lg },
});
