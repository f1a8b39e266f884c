import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { type GestureResponderEvent, Linking, Platform } from 'react-native';
import { isTabPath } from './tabs';

interface LinkProps {
  role: 'link';
  onPress?: (event: GestureResponderEvent) => void;
}

let mountedTabBars = 0;

/** The tabs' layout calls this. A screen that was opened by its address has no tabs beneath it. */
export function useNoteTabs(): void {
  useEffect(() => {
    mountedTabBars++;
    return () => void mountedTabBars--;
  }, []);
}

/** Opens a path of the app. Going to a tab closes every stacked screen, so that nothing stays beneath the tabs. */
export function goTo(path: string): void {
  const href = path as Href;
  if (!isTabPath(path)) router.navigate(href);
  else if (mountedTabBars === 0) {
    if (router.canDismiss()) router.dismissAll();
    router.replace(href);
  } else if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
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
