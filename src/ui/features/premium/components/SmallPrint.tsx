import type { Product } from '@domain/billing';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useOpenLegalPage } from '@ui/shared/hooks/useOpenLegalPage';
import { useTranslation } from 'react-i18next';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function SmallPrint({ product }: { product?: Product }) {
  const { t } = useTranslation('premium');
  const openLegalPage = useOpenLegalPage();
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
      <Stack row wrap justify="center">
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            kind="quiet"
            role="link"
            label={t(page)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
