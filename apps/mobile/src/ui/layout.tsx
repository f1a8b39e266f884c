import { Children, type ReactNode } from 'react';
import { type FlexStyle, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { SPACE, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one above the other. */
export function Column({ gap = 'm', align, justify, grow, style, ...rest }: Props): ReactNode {
  const spacing = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[spacing, grow && { flex: 1 }, style]} />;
}

/** Children side by side. */
export function Inline({
  gap = 's',
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** The screen's width, in points of unscaled text, below which controls side by side break their words. */
const CRAMPED_WIDTH = 260;

/** True with large text, or in a zoomed browser. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_WIDTH;
}

/** Children side by side, each as wide as its share says, or one above the other when cramped. */
export function Split({ shares, children, ...rest }: Props & { shares?: readonly number[] }): ReactNode {
  const cramped = useIsCramped();
  const align = cramped ? 'stretch' : rest.align;
  return (
    <Inline {...rest} align={align} style={cramped && { flexDirection: 'column' }}>
      {Children.map(children, (child, index) => (
        <View style={!cramped && { flex: shares?.[index] ?? 1 }}>{child}</View>
      ))}
    </Inline>
  );
}

/** A part of a screen under a small printed label. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="s">
      <Text variant="label" color="inkSoft" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
