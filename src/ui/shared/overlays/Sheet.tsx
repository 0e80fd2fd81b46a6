import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components/Text';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/tokens';

type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Once it has left the screen. Until then iOS shows no other sheet, the system's included. */
  onClosed?(): void;
  children: ReactNode;
};

const RISE = 32;

function Panel({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    // A keyboard that is already up would not be avoided.
    Keyboard.dismiss();
    void AccessibilityInfo.isReduceMotionEnabled().then(isStill =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isStill ? 0 : 140,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);

  return (
    <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={() => onClose()}
        style={[styles.outside, { minHeight: top + TOUCH_SIZE }]}
      />
      <Animated.View style={[styles.panel, { paddingBottom: bottom, transform: [{ translateY }] }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps) {
  const { title, isOpen, onClose, onClosed } = props;
  const reportsDismissal = Platform.OS === 'ios';
  const wasOpen = useRef(isOpen);

  useEffect(() => {
    if (wasOpen.current && !isOpen && !reportsDismissal) onClosed?.();
    wasOpen.current = isOpen;
  }, [isOpen, onClosed, reportsDismissal]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      onRequestClose={() => onClose()}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <Panel {...props} />
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: palette.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xl },
}));
