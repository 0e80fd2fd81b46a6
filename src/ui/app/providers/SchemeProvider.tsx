import { usePreference } from '@ui/shared/hooks/useRuntime';
import { SchemeContext } from '@ui/shared/theme/theme';
import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

export function SchemeProvider({ children }: { children: ReactNode }) {
  const [theme] = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  // The system's own pickers and sheets follow the chosen theme too.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}
