import { useIsFocused } from '@react-navigation/native';
import { Stack } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** A phone detaches the tabs behind the open one. A browser keeps them within the keyboard's reach. */
export function TabScene({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <Stack grow {...(Platform.OS === 'web' && { inert })}>
      {children}
    </Stack>
  );
}
