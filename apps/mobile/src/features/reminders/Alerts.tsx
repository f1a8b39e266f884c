import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelAlert, useDueAlerts, watchAlerts } from '../../device/notifications';
import { alertStrings } from '../../strings/alerts';
import { useStrings } from '../../strings/language';
import { IconButton } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Row } from '../../ui/Row';
import { COLUMN_WIDTH, SPACE, useColors } from '../../ui/theme';

/** Follows a tap on a notification. On the web it also draws the newest due alert, above the screen. */
export function Alerts(): ReactNode {
  const t = useStrings(alertStrings);
  const colors = useColors();
  const [alert] = useDueAlerts();
  useEffect(() => watchAlerts(goTo), []);
  if (!alert) return null;

  const dismiss = (): void => void cancelAlert(alert.id).catch(console.warn);
  return (
    <View
      role="status"
      style={[styles.bar, { backgroundColor: colors.accentWash, borderColor: colors.accent }]}
    >
      <Inline gap="none" style={styles.column}>
        <Column grow>
          <Row
            icon={Bell}
            title={alert.title}
            detail={alert.body}
            trailing={false}
            onPress={() => {
              dismiss();
              goTo(alert.route);
            }}
          />
        </Column>
        <IconButton label={t.dismiss} icon={X} onPress={dismiss} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingRight: SPACE.xs },
});
