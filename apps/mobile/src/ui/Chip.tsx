import type { ColorName } from '@salon/frontend/palette';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  disabled?: boolean;
}

/** A small choice that stays pressed. */
export function Chip({ label, onPress, selected, icon, disabled }: Props): ReactNode {
  const colors = useColors();
  const color = selected ? 'accent' : 'ink';
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected
          ? { borderColor: colors.accent, backgroundColor: colors.accentWash }
          : { borderColor: colors.edge, backgroundColor: colors.paper },
      ]}
    >
      {glyph && <Icon icon={glyph} size={16} color={color} />}
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A status, printed in a thin frame. It cannot be pressed. */
export function Badge({
  label,
  color = 'inkSoft',
  icon,
}: {
  label: string;
  color?: ColorName;
  icon?: Glyph;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const frame = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.xs,
  borderWidth: 1,
  borderRadius: RADIUS,
  maxWidth: '100%',
} as const;

const styles = StyleSheet.create({
  chip: {
    ...frame,
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  badge: { ...frame, alignSelf: 'flex-start', paddingHorizontal: 6, paddingVertical: 1 },
  label: { fontWeight: '600', flexShrink: 1, minWidth: 0 },
});
