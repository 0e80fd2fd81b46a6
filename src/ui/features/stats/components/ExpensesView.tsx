import { spendingOf } from '@turnout/core/stats/spending';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { GroupCell } from '@ui/shared/components/GroupCell';
import { LongList } from '@ui/shared/components/LongList';
import { Stack } from '@ui/shared/components/Stack';
import { useIsManager, useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { SPACE } from '@ui/shared/theme/tokens';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ExpenseRow } from './ExpenseRow';
import { SpendingSummary } from './SpendingSummary';

export function ExpensesView({ year }: { year: number }) {
  const { t } = useTranslation('expenses');
  const { navigate } = useNavigator();
  const all = useTable('expenses');
  const spending = useMemo(() => spendingOf(all, year), [all, year]);
  const { expenses } = spending;
  const addButton = useIsManager() && (
    <Button icon="plus" label={t('add')} onPress={() => navigate('ExpenseEditor')} />
  );

  if (expenses.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="wallet-outline"
          title={t('empty.title', { year })}
          message={t('empty.message')}
        >
          {addButton}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <LongList
      data={expenses}
      keyExtractor={expense => expense.id}

      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          <SpendingSummary year={year} spending={spending} />
          {addButton}
        </Stack>
      }
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === expenses.length - 1}>
          <ExpenseRow expense={item} />
        </GroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
