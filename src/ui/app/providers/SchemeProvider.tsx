import { usePreference } from '@ui/shared/hooks/useRuntime';
import { SchemeContext } from '@ui/shared/theme/theme';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

export function SchemeProvider({ children }: { children: ReactNode }) {
  const [theme] = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}
