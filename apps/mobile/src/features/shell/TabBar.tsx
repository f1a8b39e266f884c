import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TABS } from '../../ui/tabs';
import { COLUMN_WIDTH, SPACE, TOUCH, useColors } from '../../ui/theme';

/** In a narrower window, as in a zoomed browser, five labels would each be cut to a letter or two. */
const LABELLED_WIDTH = 300;

type Props = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export function TabBar({ state, navigation, insets }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const labelled = useWindowDimensions().width >= LABELLED_WIDTH;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.paper, borderColor: colors.rule, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'accent' : 'inkSoft';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t[label]}
              aria-selected={selected}
              onPress={() =>
                navigation.navigate(route, state.routes.find(({ name }) => name === route)?.params)
              }
              style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
            >
              <Icon icon={icon} size={22} color={color} />
              {labelled && (
                <Text
                  variant="caption"
                  color={color}
                  bold={selected}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {t[label]}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, marginTop: -1 },
  label: { letterSpacing: -0.4 },
  tab: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    gap: 2,
    borderTopWidth: 3,
    paddingTop: 6,
    paddingBottom: SPACE.s,
  },
});
