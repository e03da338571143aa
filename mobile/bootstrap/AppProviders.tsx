import '../global.css';

import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastProvider } from '@/components/ui/Toast';
import { type App, AppContext } from '@/hooks/use-app';

export function AppProviders({ app, children }: { app: App; children: ReactNode }): ReactNode {
  return (
    <AppContext value={app}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
