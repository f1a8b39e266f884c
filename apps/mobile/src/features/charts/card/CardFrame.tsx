import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { say } from '@salon/domain/charts/card-phrases';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenAwake } from '../../../device/keep-awake';
import { commonStrings } from '../../../strings/common';
import { useStrings } from '../../../strings/language';
import { Button, IconButton } from '../../../ui/Button';
import { Inline } from '../../../ui/layout';
import { SPACE, useColors } from '../../../ui/theme';
import { CardTypeContext } from './card-type';

interface Props {
  stylist: CardLanguage;
  customer: CardLanguage;
  /** Buttons between Ask and Close. */
  actions?: ReactNode;
  onAsk: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The whole screen, kept awake, with a card above a bar of buttons. */
export function CardFrame({ stylist, customer, actions, onAsk, onClose, children }: Props): ReactNode {
  const common = useStrings(commonStrings);
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  useScreenAwake();
  return (
    <CardTypeContext value={{ stylist, customer, scale: 1 }}>
      <View style={[styles.screen, { backgroundColor: colors.paper, paddingTop: top }]}>
        <View style={[styles.screen, styles.column]}>{children}</View>
        <View style={{ backgroundColor: colors.ground, paddingBottom: bottom }}>
          <Inline gap="xs" style={[styles.column, styles.bar]}>
            <Button
              label={say('ask', stylist)}
              icon={MessageCircleQuestionMark}
              kind="plain"
              compact
              onPress={onAsk}
            />
            <View style={styles.screen} />
            {actions}
            <IconButton label={common.close} icon={X} onPress={onClose} />
          </Inline>
        </View>
      </View>
    </CardTypeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Wider than other screens, for the counter's tablet.
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  bar: { paddingRight: SPACE.xs },
});
