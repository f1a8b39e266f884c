import type { ColorName } from '@salon/frontend/palette';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { linkProps } from './link-props';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACE } from './theme';

interface Props {
  title: string;
  detail?: string;
  color?: ColorName;
  icon?: Glyph;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
  href?: string;
  onPress?: () => void;
}

/** A line of a list: a link with `href`, a button with `onPress`, and otherwise plain. */
export function Row({
  title,
  detail,
  color,
  icon,
  leading,
  trailing,
  children,
  href,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.words}>
        <Text color={color} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="inkSoft">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? ((href || onPress) && <Icon icon={ChevronRight} color="inkSoft" />)}
    </>
  );
  if (!href && !onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="button"
      {...(href ? linkProps(href) : { onPress: () => onPress?.() })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
});
