import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertStrings } from '../../strings/alerts';
import { useLanguage, useStrings } from '../../strings/language';
import { IconButton } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Row } from '../../ui/Row';
import { COLUMN_WIDTH, SPACE, useColors } from '../../ui/theme';
import { type Alert, wordsOf } from './alert';
import { cancelAlert, useDueAlerts, watchAlerts } from './notifications';

function Banner({ alert, top }: { alert: Alert; top: number }): ReactNode {
  const t = useStrings(alertStrings);
  const colors = useColors();
  const { title, body } = wordsOf(alert, useLanguage());
  const dismiss = (): void => void cancelAlert(alert.id).catch(console.warn);
  return (
    <View
      role="status"
      style={[
        styles.bar,
        { paddingTop: top, backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    >
      <Inline gap="none" style={styles.column}>
        <Column grow>
          <Row
            icon={Bell}
            title={title}
            detail={body}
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

/** Follows a tap on a notification. On the web it also draws the newest due alert, above the screens. */
export function AlertBanner({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [alert] = useDueAlerts();
  const shown = alert !== undefined;
  // The banner keeps clear of the status bar, so the screen under it need not.
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  useEffect(() => watchAlerts(goTo), []);
  return (
    <>
      {alert && <Banner alert={alert} top={insets.top} />}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingRight: SPACE.xs },
});
