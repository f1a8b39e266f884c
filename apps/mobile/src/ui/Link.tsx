import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { linkProps } from './link-props';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACE, TOUCH } from './theme';

type Props = { label: string; icon?: Glyph } & ({ href: string } | { onPress: () => void });

export function Link({ label, icon, ...target }: Props): ReactNode {
  return (
    <Touchable
      role="link"
      {...('href' in target ? linkProps(target.href) : { onPress: () => target.onPress() })}
      aria-label={label}
      style={styles.link}
    >
      {icon && <Icon icon={icon} size={18} />}
      <Text variant="small" bold style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.s,
  },
  label: { textDecorationLine: 'underline', flexShrink: 1, minWidth: 0 },
});
