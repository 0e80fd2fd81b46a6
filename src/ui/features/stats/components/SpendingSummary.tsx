import { toCents } from '@turnout/core/money/cents';
import type { Spending } from '@turnout/core/stats/spending';
import { Card } from '@ui/shared/components/Card';
import { Figure } from '@ui/shared/components/Figure';
import { ProportionBar } from '@ui/shared/components/ProportionBar';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useTranslation } from 'react-i18next';

export function SpendingSummary({ year, spending }: { year: number; spending: Spending }) {
  const { t } = useTranslation(['expenses', 'terms']);
  const { money } = useFormats();
  const { currency } = useTeam();
  return (
    <Card>
      <Figure value={money(spending.total, currency)} label={t('spentIn', { year })} />
      {spending.byCategory.map(({ category, total }) => (
        <Stack key={category} accessible gap="xs">
          <Stack row wrap gap="xs" justify="space-between">
            <Text variant="meta">{t(`terms:category.${category}`)}</Text>
            <Text variant="meta">{money(total, currency)}</Text>
          </Stack>
          <ProportionBar
            parts={[
              { size: toCents(total), tone: 'accent' },
              { size: toCents(spending.total) - toCents(total), tone: 'border' },
            ]}
          />
        </Stack>
      ))}
    </Card>
  );
}
