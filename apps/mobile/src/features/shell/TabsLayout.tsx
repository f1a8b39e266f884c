import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useNoteTabs } from '../../ui/link-props';
import { TABS } from '../../ui/tabs';
import { useColors } from '../../ui/theme';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const colors = useColors();
  useNoteTabs();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.ground } }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
