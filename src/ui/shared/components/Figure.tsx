import { View } from 'react-native';

import { Text } from './Text';

type FigureProps = { value: string | number; label: string; spoken?: string; isSmall?: boolean };

/** A large number over its label. */
export function Figure({ value, label, spoken = `${label}: ${value}`, isSmall }: FigureProps) {
  return (
    <View accessible role="group" aria-label={spoken}>
      <Text variant={isSmall ? 'figure' : 'score'}>{value}</Text>
      <Text variant="meta" tone="secondary">
        {label}
      </Text>
    </View>
  );
}
