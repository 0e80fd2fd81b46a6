import { useIsFocused } from '@react-navigation/native';
import { SyncStatus } from '@ui/shared/sync/SyncStatus';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandHero } from './BrandHero';

/** A screen with the brand in place of a header. The brand scrolls away to make room for the keyboard. */
export function WelcomeLayout({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.statusBar, { height: top }]} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          <BrandHero />
          <View style={styles.form}>
            <SyncStatus />
            {children}
          </View>
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBar: { backgroundColor: palette.heroTop },
  scrolled: { flexGrow: 1 },
  form: {
    gap: SPACE.md,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
