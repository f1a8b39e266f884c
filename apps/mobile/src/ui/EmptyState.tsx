import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Glyph;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, picture, children }: EmptyProps): ReactNode {
  return (
    <Column align="center" style={styles.state}>
      {picture ?? (icon && <Icon icon={icon} size={40} color="inkSoft" />)}
      <Text variant="heading" center level={2}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="inkSoft" center>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.l },
});
