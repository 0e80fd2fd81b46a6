import type { Outcome } from '@turnout/core/model/match';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { usePalette } from '../theme/theme';
import type { Tone } from '../theme/tokens';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  win: 'accent',
  draw: 'secondary',
  loss: 'danger',
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation('terms');
  const backgroundColor = usePalette()[OUTCOME_TONES[outcome]];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`outcome.${outcome}`)}
      style={[styles.badge, { backgroundColor }]}
    >
      <Text variant="badge" tone="onAccent">
        {t(`outcomeLetter.${outcome}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
});
