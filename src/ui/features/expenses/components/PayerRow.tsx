import type { Expense } from '@turnout/core/model/expense';
import { overpaidOn, owedOn, type Payer } from '@turnout/core/money/shares';
import { CheckRow, Tick } from '@ui/shared/components/CheckRow';
import { Row } from '@ui/shared/components/Row';
import { useAction } from '@ui/shared/hooks/useAction';
import { useIsManager, useQueue } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

export function PayerRow({ expense, member, share }: Payer & { expense: Expense }) {
  const { t } = useTranslation('expenses');
  const formats = useFormats();
  const queue = useQueue();
  const isManager = useIsManager();
  const [owed, overpaid] = [owedOn(share), overpaidOn(share)];
  const toggle = useAction(() =>
    queue({
      kind: 'markPaid',
      id: expense.id,
      body: { membershipId: member.id, paid: Boolean(owed) },
    }),
  );

  function standing() {
    const money = (amount: string) => formats.money(amount, expense.currency);
    const paid = money(share.paid);
    if (overpaid) return t('overpaid', { paid, amount: money(overpaid) });
    if (!owed) return t('paid', { amount: paid });
    return t(owed === share.amount ? 'owes' : 'owesRest', { paid, amount: money(owed) });
  }

  const row = { leading: <Avatar player={member} />, title: member.playerName, detail: standing() };
  if (!isManager) return <Row {...row} trailing={!owed && <Tick isChecked />} />;
  return <CheckRow {...row} isChecked={!owed} onPress={toggle.run} />;
}
