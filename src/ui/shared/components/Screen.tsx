import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWidth } from '../hooks/useWidth';
import { SyncStatus } from '../sync/SyncStatus';
import { themedStyles } from '../theme/theme';
import { SPACE, TOUCH_SIZE } from '../theme/tokens';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { Text } from './Text';

const WIDTH_FOR_TAB_TITLE = 350;

type ScreenProps = {
  /** A tab or a first screen has a large title; a pushed one has a back button. */
  kind?: 'pushed' | 'tab' | 'first';
  /** Text, or an element to stand in its place. */
  title: ReactNode;
  /** Round buttons at the header's end. */
  actions?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls itself. */
  hasOwnScroll?: boolean;
  children?: ReactNode;
};

function Header({ kind, title, actions }: ScreenProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const styles = useStyles();
  const { width = Infinity, onLayout } = useWidth();
  const isPushed = kind === 'pushed';
  const largeTitle = width < WIDTH_FOR_TAB_TITLE ? 'title' : 'tabTitle';
  return (
    <Stack row gap="sm" style={styles.header} onLayout={onLayout}>
      {isPushed && <RoundButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />}
      <Stack grow>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={isPushed ? 'cardTitle' : largeTitle}
            centered={isPushed}
            maxFontSizeMultiplier={isPushed ? 1.25 : 1}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      <Stack row gap="sm" justify="flex-end" style={isPushed && styles.balance}>
        {actions}
      </Stack>
    </Stack>
  );
}

export function Screen({
  kind = 'pushed',
  title,
  actions,
  footer,
  hasOwnScroll,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: kind === 'tab' ? 0 : bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header kind={kind} title={title} actions={actions} />
        <SyncStatus />
        {hasOwnScroll ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrolled]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    minHeight: TOUCH_SIZE + 2 * SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  balance: { minWidth: TOUCH_SIZE },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  scrolled: { paddingBottom: SPACE.xl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
