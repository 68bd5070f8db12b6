import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';

import type { AppContext } from '@application/app-context';
import { OverlayProvider } from '@presentation/components/overlays/overlay-provider';
import { ToastHost } from '@presentation/components/overlays/toast-host';
import { AppProvider } from '@presentation/hooks/use-app';
import { RootNavigator } from '@presentation/navigation/root-navigator';
import { ThemeProvider } from '@presentation/theme/theme-provider';

import { ErrorScreen } from './error-screen';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Brimful couldn’t show that screen. Your saved recipes are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export function AppShell({ app }: { app: AppContext }): ReactNode {
  const colorScheme = useStore(app.store, (state) => state.settings.colorScheme);

  useEffect(() => app.services.setNativeColorScheme(colorScheme), [app, colorScheme]);

  return (
    <AppProvider value={app}>
      <ThemeProvider preference={colorScheme}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </AppProvider>
  );
}
