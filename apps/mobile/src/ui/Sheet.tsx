import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { swallowSecondTap } from '../device/double-tap';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Modal } from './Modal';
import { Perforation } from './Slip';
import { Text } from './Text';
import { COLUMN_WIDTH, RADIUS, SCRIM, SPACE, useColors } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** The children scroll by themselves (a FlatList), and get no padding. */
  list?: boolean;
  /** Keeps its full height, so that it does not jump while a search narrows it. */
  tall?: boolean;
  children: ReactNode;
}

/** A dialog at the bottom of the screen, within a thumb's reach. It is open while it is rendered. */
export function Sheet({ title, onClose, list, tall, children }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  function tapOutside(event: GestureResponderEvent): void {
    swallowSecondTap(event);
    onClose();
  }

  // A Pressable here would be the first thing in the dialog, and take the focus from its controls.
  const closesOnTap =
    Platform.OS === 'web'
      ? { onClick: tapOutside }
      : { onStartShouldSetResponder: () => true, onResponderRelease: tapOutside };
  return (
    <Modal transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}>
        <View {...closesOnTap} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.paper, paddingBottom: insets.bottom },
            tall && styles.tall,
          ]}
        >
          <Inline style={styles.header}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label={t.close} icon={X} onPress={onClose} />
          </Inline>
          <Perforation strong />
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: SCRIM },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  tall: { flex: 1 },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingVertical: SPACE.s },
  title: { flex: 1 },
  content: { padding: SPACE.l, gap: SPACE.m },
});
