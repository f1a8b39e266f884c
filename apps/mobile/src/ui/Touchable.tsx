import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { RADIUS } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  role: NonNullable<PressableProps['role']>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it darkens while pressed and fades when disabled. */
export function Touchable({ style, children, disabled, ...rest }: Props): ReactNode {
  return (
    <Pressable {...rest} disabled={disabled} style={[style, disabled && styles.disabled]}>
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
