import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../strings/common';
import { useChainName, useStrings } from '../strings/language';
import { IconButton } from './Button';
import { Inline, useIsCramped } from './layout';
import { Text } from './Text';
import { COLUMN_WIDTH, SPACE, useColors } from './theme';
import { useOwnBack } from './use-own-back';

interface Props {
  title: string;
  /** For every screen but the five tabs. A function replaces the usual way back, the phone's own included. */
  back?: boolean | (() => void);
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard: the place of the main action. */
  footer?: ReactNode;
  /** False when the children fill the screen and scroll by themselves. They then get no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** Back, or to the first tab when the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, back, actions, footer, scroll = true, children }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const chainName = useChainName();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const onWeb = Platform.OS === 'web';
  // A tab's actions go under its title rather than squeeze it.
  const stacked = useIsCramped() && !back;
  // On a tab, the tab bar keeps clear of the home bar.
  const bottom = back ? insets.bottom : 0;

  useOwnBack(typeof back === 'function' ? back : undefined);
  useEffect(() => {
    if (onWeb && focused) document.title = `${title} · ${chainName}`;
  }, [onWeb, focused, title, chainName]);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.ground, paddingTop: insets.top },
        onWeb && !focused && LEFT_BEHIND,
      ]}
    >
      <Inline
        gap="xs"
        wrap={stacked}
        style={[styles.column, styles.header, back ? styles.headerWithBack : null]}
      >
        {back && <IconButton label={t.back} icon={ArrowLeft} onPress={back === true ? goBack : back} />}
        <Text
          variant={back ? 'heading' : 'title'}
          level={1}
          style={stacked ? styles.wholeTitle : styles.fill}
        >
          {title}
        </Text>
        {actions ? <Inline gap="xs">{actions}</Inline> : null}
      </Inline>
      {scroll ? (
        <ScrollView
          // A keyboard can then scroll a screen that has no control.
          tabIndex={onWeb ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: SPACE.xl + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, { paddingBottom: footer ? 0 : bottom }]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.paper, borderColor: colors.rule, paddingBottom: bottom },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A tab that was left stays in the page, where the Tab key would still reach its controls. */
const LEFT_BEHIND = { visibility: 'hidden' } as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  wholeTitle: { flexGrow: 1 },
  headerWithBack: { paddingLeft: SPACE.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.l },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
});
