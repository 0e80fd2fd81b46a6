import type { Expense } from '@turnout/core/model/expense';
import { owedBy } from '@turnout/core/money/shares';
import { Notice } from '@ui/shared/components/Notice';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useMe, useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

/** The team's payment note: for a manager to keep, and for a player who owes to follow. */
export function HowToPay({ expense }: { expense: Expense }) {
  const { t } = useTranslation('expenses');
  const { navigate } = useNavigator();
  const { money } = useFormats();
  const { paymentNote } = useTeam();
  const me = useMe();
  const owed = owedBy(expense, me.id);

  if (me.role === 'manager') {
    return (
      <RowGroup>
        <Row
          icon="bank-outline"
          title={t(paymentNote ? 'howToPay' : 'addPaymentNote')}
          detail={paymentNote || t('paymentNoteHelp')}
          onPress={() => navigate('TeamSettings')}
        />
      </RowGroup>
    );
  }
  if (!owed) return null;
  return (
    <Notice
      tone="warning"
      icon="wallet-outline"
      title={t('youOwe', { amount: money(owed, expense.currency) })}
      message={paymentNote}
    />
  );
}
