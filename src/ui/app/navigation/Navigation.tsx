import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePalette, useScheme } from '@ui/shared/theme/theme';
import { useMemo, useState, type ReactNode } from 'react';

/** `whenReady` is mounted once the screens can be navigated to. */
export function Navigation({ children, whenReady }: { children: ReactNode; whenReady: ReactNode }) {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  );
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {children}
      {isReady && whenReady}
    </NavigationContainer>
  );
}
