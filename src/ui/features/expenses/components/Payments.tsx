import type { Expense } from '@turnout/core/model/expense';
import { collectionOf, payersOf } from '@turnout/core/money/shares';
import { ProportionBar } from '@ui/shared/components/ProportionBar';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PayerRow } from './PayerRow';

export function Payments({ expense }: { expense: Expense }) {
  const { t } = useTranslation(['expenses', 'payments']);
  const { money } = useFormats();
  const memberships = useTable('memberships');
  const { payers, settled, open } = collectionOf(expense);
  return (
    <Section title={t('whoHasPaid')}>
      <RowGroup>
        <Stack gap="sm" style={styles.progress}>
          <Stack row wrap gap="xs" justify="space-between">
            <Text variant="row">{t('payments:settled', { settled, payers })}</Text>
            <Text variant="meta" tone={open ? 'warning' : 'accent'}>
              {open ? t('open', { amount: money(open, expense.currency) }) : t('allPaid')}
            </Text>
          </Stack>
          <ProportionBar
            parts={[
              { size: settled, tone: 'accent' },
              { size: payers - settled, tone: 'border' },
            ]}
          />
        </Stack>
        {payersOf(expense, memberships).map(payer => (
          <PayerRow key={payer.member.id} expense={expense} {...payer} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: SPACE.lg } });
