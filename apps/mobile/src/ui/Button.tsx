import type { ColorName } from '@salon/frontend/palette';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from './theme';

const KINDS = {
  primary: { fill: 'accent', line: 'accent', text: 'onAccent' },
  secondary: { fill: 'paper', line: 'edge', text: 'ink' },
  danger: { fill: 'paper', line: 'danger', text: 'danger' },
  plain: { fill: null, line: null, text: 'ink' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one `primary`. */
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner, and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  compact,
  disabled,
  busy,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { fill, line, text } = KINDS[kind];
  // With no icon to replace, the spinner lies over the label, so that the button keeps its size.
  const covered = busy && !icon;
  const spinner = (
    <ActivityIndicator aria-hidden color={colors[text]} style={covered && StyleSheet.absoluteFill} />
  );
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        {
          backgroundColor: fill ? colors[fill] : undefined,
          borderColor: line ? colors[line] : 'transparent',
        },
        style,
      ]}
    >
      {icon && (busy ? spinner : <Icon icon={icon} color={text} />)}
      <Text
        variant={compact ? 'small' : 'body'}
        bold
        center
        color={text}
        style={[styles.label, covered && styles.unseen]}
      >
        {label}
      </Text>
      {covered && spinner}
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  outlined?: boolean;
  /** For a stepper, where every quick tap counts. */
  repeatable?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  filled,
  outlined,
  repeatable,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={[
        styles.icon,
        outlined && { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.paper },
        style,
      ]}
    >
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: SPACE.m },
  label: { flexShrink: 1, minWidth: 0 },
  unseen: { opacity: 0 },
  icon: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
