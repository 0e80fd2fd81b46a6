import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function InviteCode({ code, isLarge }: { code: string; isLarge?: boolean }) {
  const { t } = useTranslation('roster');
  return (
    <Stack align={isLarge ? 'center' : 'flex-start'}>
      <Text variant="meta" tone="secondary">
        {t('invite.code')}
      </Text>
      <Text selectable variant={isLarge ? 'score' : 'figure'} style={styles.code}>
        {code}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: SPACE.xs } });
