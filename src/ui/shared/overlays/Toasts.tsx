import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useProvided } from '../hooks/useProvided';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

const KINDS = {
  done: { icon: 'check-circle', shownMs: 3000 },
  failed: { icon: 'alert-circle', shownMs: 7000 },
} as const;
// Clears the tab bar, and a form's pinned button.
const LIFT = 84;

type Kind = keyof typeof KINDS;
type ShowToast = (message: string, kind?: Kind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export const useToast = () => useProvided(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: Kind }>();
  const show = useCallback<ShowToast>((message, kind = 'done') => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), KINDS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: bottom + LIFT }]}>
          <Icon name={KINDS[toast.kind].icon} tone="page" />
          <Stack grow>
            <Text variant="meta" tone="page">
              {toast.message}
            </Text>
          </Stack>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
