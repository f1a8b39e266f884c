import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from './theme';

interface Props<T extends string> {
  label: string;
  value: T;
  options: readonly { value: T; label: string }[];
  onChange: (value: T) => void;
}

/** Tabs within a screen. */
export function Segmented<T extends string>({ label, value, options, onChange }: Props<T>): ReactNode {
  const colors = useColors();
  const cramped = useIsCramped();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { borderColor: colors.edge, backgroundColor: colors.paper }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              cramped ? styles.fitted : styles.even,
              selected && { backgroundColor: colors.ink },
            ]}
          >
            <Text variant="small" bold center color={selected ? 'paper' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS },
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
  tab: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS - 1,
  },
});
