import type { ColorName } from '@salon/frontend/palette';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
  bold?: boolean;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  bold,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      // Type that is large already need not double.
      maxFontSizeMultiplier={TYPE[variant].fontSize >= 28 ? 1.4 : 2}
      {...rest}
      style={[
        TYPE[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        bold && { fontWeight: '700' },
        style,
      ]}
    />
  );
}
