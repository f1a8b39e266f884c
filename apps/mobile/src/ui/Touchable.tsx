import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { swallowSecondTap } from '../device/double-tap';
import { RADIUS } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  role: NonNullable<PressableProps['role']>;
  style?: StyleProp<ViewStyle>;
  /** For a stepper, where every quick tap counts. */
  repeatable?: boolean;
  children: ReactNode;
}

/** The base of every control: it darkens while pressed, fades when disabled, and takes a double tap once. */
export function Touchable({ style, children, disabled, repeatable, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      disabled={disabled}
      onPress={(event) => {
        if (!repeatable) swallowSecondTap(event);
        onPress?.(event);
      }}
      style={[style, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.pressed]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { backgroundColor: 'rgba(70, 72, 80, 0.22)', borderRadius: RADIUS, pointerEvents: 'none' },
});
