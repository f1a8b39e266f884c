import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelNotice, useDueNotices, watchNotices } from '../../device/notifications';
import { noticeStrings } from '../../strings/notices';
import { useStrings } from '../../strings/translate';
import { IconButton } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Row } from '../../ui/Row';
import { COLUMN_WIDTH, SPACE, useColors } from '../../ui/theme';

/** Follows a tap on a notification. On the web it also draws the newest due notice, above the screen. */
export function Notices(): ReactNode {
  const t = useStrings(noticeStrings);
  const colors = useColors();
  const [notice] = useDueNotices();
  useEffect(() => watchNotices(goTo), []);
  if (!notice) return null;

  const dismiss = (): void => void cancelNotice(notice.id).catch(console.warn);
  return (
    <View
      role="status"
      style={[styles.bar, { backgroundColor: colors.accentWash, borderColor: colors.accent }]}
    >
      <Inline gap="none" style={styles.column}>
        <Column grow>
          <Row
            icon={Bell}
            title={notice.title}
            detail={notice.body}
            trailing={false}
            onPress={() => {
              dismiss();
              goTo(notice.route);
            }}
          />
        </Column>
        <IconButton label={t('dismiss')} icon={X} onPress={dismiss} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingRight: SPACE.xs },
});
