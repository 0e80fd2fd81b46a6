import { EXPENSE_CATEGORIES } from '@turnout/core/model/expense';
import { Screen } from '@ui/shared/components/Screen';
import { Text } from '@ui/shared/components/Text';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { DateTimeField } from '@ui/shared/forms/DateTimeField';
import { SelectField } from '@ui/shared/forms/SelectField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExpenseForm, type ExpenseOrigin } from '../hooks/useExpenseForm';
import { MatchField } from './MatchField';
import { SplitField } from './SplitField';

export function ExpenseEditor(origin: ExpenseOrigin) {
  const { t } = useTranslation(['expenses', 'common', 'terms']);
  const { currency } = useTeam();
  const { form, amount, date, matchId, going, chooseMatch } = useExpenseForm(origin);
  const { control } = form;
  const categories = EXPENSE_CATEGORIES.map(value => ({
    value,
    label: t(`terms:category.${value}`),
  }));
  return (
    <Screen
      title={t(origin.expense ? 'edit' : 'add')}
      footer={<SubmitButton label={t('common:save')} form={form} />}
    >
      <BoundText
        control={control}
        name="description"
        label={t('description')}
        autoFocus={!origin.expense}
        enterKeyHint="next"

        onSubmitEditing={() => form.setFocus('amount')}
      />
      <BoundText
        control={control}
        name="amount"
        label={t('amount')}
        inputMode="decimal"
        trailing={
          <Text variant="meta" tone="secondary" style={styles.currency}>
            {currency}
          </Text>
        }
      />
      <Bound control={control} name="date">
        {field => <DateTimeField mode="date" label={t('date')} {...field} />}
      </Bound>
      <Bound control={control} name="category">
        {field => <SelectField label={t('category')} options={categories} {...field} />}
      </Bound>
      <MatchField date={date} value={matchId} onChange={chooseMatch} />
      <Bound control={control} name="splitAmong">
        {field => <SplitField typedAmount={amount} going={going} {...field} />}
      </Bound>
    </Screen>
  );
}

const styles = StyleSheet.create({ currency: { alignSelf: 'center', paddingRight: SPACE.md } });
