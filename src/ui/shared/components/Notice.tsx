import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/theme';
import { SPACE, TOUCH_SIZE } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  accent: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

type NoticeProps = {
  title: string;
  message?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  onDismiss?(): void;
  children?: ReactNode;
};

/** Something that the reader should know, in the flow of a screen. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon = ICONS[tone],
  onDismiss,
  children,
}: NoticeProps) {
  const { t } = useTranslation('common');
  const borderColor = usePalette()[tone === 'accent' ? 'border' : tone];
  return (
    <Card role={tone === 'accent' ? undefined : 'alert'} style={[styles.card, { borderColor }]}>
      <Stack row gap="sm" align="flex-start">
        <Icon name={icon} size={20} tone={tone} />
        <Stack grow>
          <Text variant="button">{title}</Text>
          {!!message && (
            <Text tone="secondary" selectable>
              {message}
            </Text>
          )}
        </Stack>
        {onDismiss && (
          <Touchable aria-label={t('dismiss')} onPress={() => onDismiss()} style={styles.dismiss}>
            <Icon name="close" size={20} tone="secondary" />
          </Touchable>
        )}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  dismiss: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -SPACE.md,
    marginLeft: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
