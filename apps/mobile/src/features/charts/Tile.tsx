import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RADIUS, SPACE, TOUCH, useColors } from '../../ui/theme';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A picture above the label. */
  children?: ReactNode;
}

/** One of a row of equally wide choices. */
export function Tile({ label, selected, onPress, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={[
        styles.tile,
        !children && { justifyContent: 'center' },
        selected
          ? [styles.selected, { borderColor: colors.accent, backgroundColor: colors.accentWash }]
          : { borderColor: colors.edge, backgroundColor: colors.paper },
      ]}
    >
      {children}
      <Text variant="caption" center bold={selected} color={selected ? 'accent' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  selected: { borderWidth: 2, padding: 5 },
});
