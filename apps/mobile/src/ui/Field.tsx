import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Inline } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Small print beside the label, such as a count of characters. */
  aside?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a control. The control carries the label as its own name. */
export function Field({
  label,
  hint,
  error,
  aside,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[{ gap: SPACE.xs }, style]}>
      <Inline justify="space-between">
        <Text variant="caption" color="inkSoft" bold aria-hidden style={{ flexShrink: 1 }}>
          {label}
        </Text>
        {aside ? (
          <Text variant="label" color="inkSoft">
            {aside}
          </Text>
        ) : null}
      </Inline>
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'danger' : 'inkSoft'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface Box {
  minHeight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

export function useFieldBox(error?: string): Box {
  const colors = useColors();
  return {
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: error ? colors.danger : colors.edge,
    backgroundColor: colors.paper,
  };
}
