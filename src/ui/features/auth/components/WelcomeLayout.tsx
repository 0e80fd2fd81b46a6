import { useIsFocused } from '@react-navigation/native';
import { SyncStatus } from '@ui/shared/sync/SyncStatus';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandHero } from './BrandHero';

/** A screen with the brand in place of a header. The brand gives way to the keyboard before the form does. */
export function WelcomeLayout({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <BrandHero />
        <View style={styles.panel}>
          <SyncStatus />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  panel: {
    flexShrink: 1,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  form: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
