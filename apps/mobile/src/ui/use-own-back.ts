import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's Back and the iOS swipe to `back`, while there is one. The app's own navigation passes. */
export function useOwnBack(back: (() => void) | undefined): void {
  const navigation = useNavigation();
  const focused = useIsFocused();

  useEffect(() => {
    if (!back || !focused || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    }).remove;
  }, [back, focused]);

  usePreventRemove(back !== undefined && Platform.OS === 'ios', ({ data: { action } }) => {
    const swiped = action.type === 'POP' && action.source !== undefined;
    if (swiped) back?.();
    else navigation.dispatch(action);
  });
}
