import type { Expense } from '@turnout/core/model/expense';
import { collectionOf } from '@turnout/core/money/shares';
import { Row } from '@ui/shared/components/Row';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { CATEGORY_ICONS } from '@ui/shared/team/categoryIcons';
import { useTranslation } from 'react-i18next';

export function ExpenseRow({ expense }: { expense: Expense }) {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigator();
  const formats = useFormats();
  const { payers, settled, open } = collectionOf(expense);
  return (
    <Row
      icon={CATEGORY_ICONS[expense.category]}
      title={expense.description}
      detail={formats.day(expense.date)}
      trailing={
        <Stack align="flex-end">
          <Text variant="row">{formats.money(expense.amount, expense.currency)}</Text>
          {payers > 0 && (
            <Text variant="meta" tone={open ? 'warning' : 'accent'}>
              {t('settled', { settled, payers })}
            </Text>
          )}
        </Stack>
      }
      onPress={() => navigate('Expense', { expenseId: expense.id })}
    />
  );
}
