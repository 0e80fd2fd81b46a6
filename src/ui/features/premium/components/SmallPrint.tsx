import type { Product } from '@domain/billing';
import { LegalLinks } from '@ui/shared/components/LegalLinks';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTranslation } from 'react-i18next';

export function SmallPrint({ product }: { product?: Product }) {
  const { t } = useTranslation('premium');
  return (
    <Stack gap="sm">
      {product && (
        <Text variant="meta" tone="secondary" centered>
          {t(`renewal.${product.period}`, { price: product.price })}
        </Text>
      )}
      <Text variant="meta" tone="secondary" centered>
        {t('managing')}
      </Text>
      <LegalLinks />
    </Stack>
  );
}
