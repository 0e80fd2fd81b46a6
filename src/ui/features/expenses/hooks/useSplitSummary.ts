import { amount } from '@turnout/core/money/amount';
import { isPayable, shareOf } from '@turnout/core/money/cents';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useTranslation } from 'react-i18next';

/** "7 players pay £4.28 or £4.29 each", as far as what has been typed allows. */
export function useSplitSummary(typedAmount: string | number, count: number): string | undefined {
  const { t } = useTranslation(['expenses', 'terms']);
  const { currency } = useTeam();
  const { money } = useFormats();
  const total = amount.safeParse(typedAmount).data;
  if (count === 0) return undefined;
  if (!total || !isPayable(total, currency)) return t('terms:count.players', { count });

  const share = (index: number) => money(shareOf(total, currency, count, index), currency);
  const [most, least] = [share(0), share(count - 1)];
  return most === least
    ? t('split.each', { count, amount: most })
    : t('split.uneven', { count, least, most });
}
