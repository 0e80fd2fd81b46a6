import { useServices } from '@ui/shared/hooks/useRuntime';
import { useIsPremium } from '@ui/shared/hooks/useTeam';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function AdBanner() {
  const { t } = useTranslation('premium');
  const { ads } = useServices();
  if (useIsPremium() || !ads) return null;
  return (
    <View role="complementary" aria-label={t('ad')} style={[styles.slot, { height: ads.height }]}>
      <ads.Banner />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { overflow: 'hidden' } });
