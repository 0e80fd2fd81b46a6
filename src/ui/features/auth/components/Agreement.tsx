import { LegalLinks } from '@ui/shared/components/LegalLinks';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function Agreement() {
  const { t } = useTranslation('auth');
  return (
    <Stack style={styles.agreement}>
      <Text tone="secondary" centered>
        {t('agreement')}
      </Text>
      <LegalLinks />
    </Stack>
  );
}

const styles = StyleSheet.create({ agreement: { marginTop: SPACE.md } });
