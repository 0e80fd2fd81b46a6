import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useOpenLegalPage } from '@ui/shared/hooks/useOpenLegalPage';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function Agreement() {
  const { t } = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();
  return (
    <Stack style={styles.agreement}>
      <Text tone="secondary" centered>
        {t('agreement')}
      </Text>
      <Stack row wrap justify="center">
        <Button kind="quiet" label={t('terms')} onPress={() => openLegalPage('terms')} />
        <Button kind="quiet" label={t('privacy')} onPress={() => openLegalPage('privacy')} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ agreement: { marginTop: SPACE.md } });
