import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from './theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole line is the target. */
export function Toggle({ label, detail, value, onChange, disabled }: Props): ReactNode {
  const colors = useColors();

  // react-native-web presses only buttons with the space bar.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      {...(Platform.OS === 'web' && !disabled && { onKeyDown })}
      style={styles.line}
    >
      <Column gap="none" grow>
        <Text style={styles.label}>{label}</Text>
        {detail ? (
          <Text variant="small" color="inkSoft">
            {detail}
          </Text>
        ) : null}
      </Column>
      <View
        style={[
          styles.track,
          value
            ? { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent }
            : { borderColor: colors.edge },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.edge }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { fontWeight: '600' },
  track: { width: 52, padding: 3, borderWidth: 1, borderRadius: RADIUS },
  thumb: { width: 22, height: 22, borderRadius: 2 },
});
