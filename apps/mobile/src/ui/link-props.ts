import { type Href, router } from 'expo-router';
import { type GestureResponderEvent, Linking, Platform } from 'react-native';

interface LinkProps {
  role: 'link';
  onPress?: (event: GestureResponderEvent) => void;
}

const TAB_PATH = /^\/(forecast|survey|map|me)?(\?|$)/;

/** Opens a path of the app. A tab is returned to, so that no second tab bar is stacked on the first. */
export function goTo(path: string): void {
  if (TAB_PATH.test(path) && router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}

/** What makes a Touchable a link to a path of the app or to a web address: on the web, a real anchor. */
export function linkProps(href: string): LinkProps {
  const inApp = href.startsWith('/');
  if (Platform.OS !== 'web')
    return { role: 'link', onPress: () => (inApp ? goTo(href) : Linking.openURL(href)) };
  const anchor = { role: 'link', href } as const;
  if (!inApp) return { ...anchor, ...{ hrefAttrs: { target: '_blank', rel: 'noreferrer' } } };
  return {
    ...anchor,
    onPress(event) {
      event.preventDefault();
      goTo(href);
    },
  };
}
