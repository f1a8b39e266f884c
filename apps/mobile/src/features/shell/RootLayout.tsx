import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { clockLoaded } from '../../data/clock';
import { queryClient } from '../../data/query-client';
import { settings } from '../../data/settings';
import { useLanguage } from '../../strings/language';
import { ConfirmHost } from '../../ui/confirm';
import { useColors } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { Notices } from '../reminders/Notices';
import { StartUp } from './StartUp';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const reducedMotion = useReducedMotion();
  const [loaded, setLoaded] = useState(false);

  // Waiting for these keeps the wrong language and the wrong time from flashing by.
  useEffect(() => {
    void Promise.all([settings.loaded, clockLoaded]).then(() => setLoaded(true));
  }, []);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!loaded) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <View testID="app" style={{ flex: 1, backgroundColor: colors.ground }}>
        <StatusBar style="auto" />
        <Notices />
        <Stack
          screenOptions={{
            headerShown: false,
            animation: reducedMotion ? 'none' : 'default',
            contentStyle: { backgroundColor: colors.ground },
          }}
        />
        <StartUp />
        <ConfirmHost />
      </View>
    </QueryClientProvider>
  );
}
