import { startRuntime, type Runtime } from '@data/session/runtime';
import type { Services } from '@domain/services';
import { RuntimeContext } from '@ui/shared/hooks/useRuntime';
import { DialogsProvider } from '@ui/shared/overlays/Dialogs';
import { ToastProvider } from '@ui/shared/overlays/Toasts';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './CrashBoundary';
import { LanguageProvider } from './providers/LanguageProvider';
import { SchemeProvider } from './providers/SchemeProvider';
import { Screens } from './Screens';

export function App({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => void startRuntime(services).then(setRuntime), [services]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeProvider>
          <LanguageProvider>
            <CrashBoundary>
              <ToastProvider>
                <DialogsProvider>
                  <Screens />
                </DialogsProvider>
              </ToastProvider>
            </CrashBoundary>
          </LanguageProvider>
        </SchemeProvider>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
