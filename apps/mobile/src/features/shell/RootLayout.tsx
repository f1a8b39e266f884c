import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { chain } from '../../data/chain';
import { clockLoaded } from '../../data/clock';
import { queryClient } from '../../data/query-client';
import { settings } from '../../data/settings';
import { catchesSecondTaps } from '../../device/double-tap';
// The browser offers installation once, maybe before start-up, and this listens for it.
import '../../device/install';
import { chartStore } from '../../data/chart-store';
import { useLanguage } from '../../strings/language';
import { ConfirmHost } from '../../ui/confirm';
import { useColors } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { AlertBanner } from '../alerts/AlertBanner';

/** Required here rather than imported, so that its modules do not run before the first screen is drawn. */
function LateStartUp(): ReactNode {
  const { StartUp } = require('./StartUp') as typeof import('./StartUp');
  return <StartUp />;
}

export function RootLayout(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const reducedMotion = useReducedMotion();
  const [loaded, setLoaded] = useState(false);
  const painted = useDeferredValue(loaded);

  // Waiting for these keeps the wrong language and look, the wrong time and an empty list from flashing by.
  useEffect(() => {
    void Promise.all([settings.loaded, chain.loaded, clockLoaded, chartStore.loaded]).then(() =>
      setLoaded(true),
    );
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.setProperty('--accent', colors.accent);
  }, [language, colors.accent]);

  if (!loaded) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <View testID="app" {...catchesSecondTaps} style={{ flex: 1, backgroundColor: colors.ground }}>
        <StatusBar style="auto" />
        <AlertBanner>
          <Stack
            screenOptions={{
              headerShown: false,
              // On iOS 26 a drag to the right anywhere would go back, also on a slider.
              fullScreenGestureEnabled: false,
              animation: reducedMotion ? 'none' : 'default',
              contentStyle: { backgroundColor: colors.ground },
            }}
          />
        </AlertBanner>
        {painted && <LateStartUp />}
        <ConfirmHost />
      </View>
    </QueryClientProvider>
  );
}
