import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { useStrings } from '../../../strings/language';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { SPACE } from '../../../ui/theme';

interface Props {
  title: string;
  /** How many choices are made inside, so that a closed one hides nothing. */
  count: number;
  children: ReactNode;
}

export function Disclosure({ title, count, children }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable role="button" aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {count > 0 && (
          <Text variant="caption" color="accent" bold>
            {t.chosen(count)}
          </Text>
        )}
        <Icon icon={open ? ChevronUp : ChevronDown} color="inkSoft" />
      </Touchable>
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  title: { flex: 1 },
  content: { padding: SPACE.l, paddingTop: 0, gap: SPACE.m },
});
