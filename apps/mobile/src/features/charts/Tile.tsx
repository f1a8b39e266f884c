import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from '../../ui/theme';

interface Props {
  label: string;
  /** Left out for an action. */
  selected?: boolean;
  disabled?: boolean;
  /** Puts the picture beside the label. */
  inline?: boolean;
  onPress: () => void;
  /** A picture above the label. */
  children?: ReactNode;
}

/** One of a row of equally wide choices. */
export function Tile({ label, selected, disabled, inline, onPress, children }: Props): ReactNode {
  const colors = useColors();
  const cramped = useIsCramped();
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        // Choices keep their pictures level, however their labels wrap.
        (!children || inline || selected === undefined) && styles.centred,
        (inline || cramped) && styles.inline,
        !cramped && styles.even,
        selected
          ? [styles.selected, { borderColor: colors.accent, backgroundColor: colors.accentWash }]
          : { borderColor: colors.edge, backgroundColor: colors.paper },
      ]}
    >
      {children}
      <Text variant="caption" center bold={selected} color={selected ? 'accent' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tiles side by side, or one above the other when their words would break. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline align="stretch" style={useIsCramped() && { flexDirection: 'column' }}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  even: { flex: 1 },
  centred: { justifyContent: 'center' },
  inline: { flexDirection: 'row' },
  label: { flexShrink: 1 },
  selected: { borderWidth: 2, padding: 3 },
});
