import { useTranslation } from 'react-i18next';

import { useOpenLegalPage } from '../hooks/useOpenLegalPage';
import { Button } from './Button';
import { Stack } from './Stack';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const open = useOpenLegalPage();
  return (
    <Stack row wrap justify="center">
      <Button kind="quiet" role="link" label={t('terms')} onPress={() => open('terms')} />
      <Button kind="quiet" role="link" label={t('privacy')} onPress={() => open('privacy')} />
    </Stack>
  );
}
