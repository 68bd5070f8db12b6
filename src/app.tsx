import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@domain/ports/app-services';
import { describeStartupError } from '@presentation/error-messages';
import { AppShell } from '@presentation/shell/app-shell';
import { ErrorScreen } from '@presentation/shell/error-screen';
import { useStartup } from '@presentation/shell/use-startup';
import { ThemeProvider } from '@presentation/theme/theme-provider';
import { FONT_ASSETS } from '@presentation/theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, retryStartup } = useStartup(services);
  // After a font error the app opens with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'started' ? (
            <AppShell app={startup.app} />
          ) : (
            <ThemeProvider preference="system">
              <ErrorScreen {...describeStartupError(startup.error)} onRetry={retryStartup} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
