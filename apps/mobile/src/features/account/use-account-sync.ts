import { SECOND_MS } from '@salon/domain/time/duration';
import { useEffect } from 'react';
import { onClockJump } from '../../data/clock';
import { useDeviceValue } from '../../data/device-value';
import { onForeground, onReconnect } from '../../data/online';
import { useSettings } from '../../data/settings';
import { useLanguage } from '../../strings/language';
import { useAlertPermission, usePushPermission } from '../alerts/permission';
import { favourites } from '../stores/favourites';
import { finishSignOut, useSession } from './session';
import { refreshSettings } from './settings';

/** Long enough for the next letter of a nickname. */
const PAUSE_MS = 400;
const RETRY_MS = 30 * SECOND_MS;

/** Keeps the account in step with this device for as long as the app is open. */
export function useAccountSync(): void {
  const userId = useSession().user?.id;
  const settings = useSettings();
  const unsent = JSON.stringify(settings.unsent.map((field) => [field, settings[field]]));
  const stars = JSON.stringify(useDeviceValue(favourites).unsent);
  const language = useLanguage();
  const permission = useAlertPermission();
  const pushPermission = usePushPermission();

  // biome-ignore lint/correctness/useExhaustiveDependencies: each of them is news for the account
  useEffect(() => {
    let timer = setTimeout(sync, settings.unsent.length > 0 ? PAUSE_MS : 0);
    let watching = true;
    async function sync(): Promise<void> {
      await finishSignOut();
      const done = await refreshSettings();
      clearTimeout(timer);
      if (!done && watching) timer = setTimeout(sync, RETRY_MS);
    }
    const stops = [onForeground(sync), onReconnect(sync), onClockJump(sync)];
    return () => {
      watching = false;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [userId, unsent, stars, language, permission, pushPermission]);
}
