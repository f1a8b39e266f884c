import { SECOND_MS } from '@salon/domain/duration';
import { useEffect } from 'react';
import { onClockJump } from '../../data/clock';
import { onForeground, onReconnect } from '../../data/online';
import { useSettings } from '../../data/settings';
import { useLanguage } from '../../strings/language';
import { useNoticePermission } from '../reminders/permission';
import { finishSignOut, useSession } from './session';
import { refreshSettings } from './settings';

const RETRY_MS = 30 * SECOND_MS;

/** Keeps the account in step with this device for as long as the app is open. */
export function useAccountSync(): void {
  const userId = useSession().user?.id;
  const settings = useSettings();
  const unsent = JSON.stringify(settings.unsent.map((field) => [field, settings[field]]));
  const language = useLanguage();
  const permission = useNoticePermission();

  // biome-ignore lint/correctness/useExhaustiveDependencies: each of them is news for the account
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    let watching = true;
    async function sync(): Promise<void> {
      await finishSignOut();
      const done = await refreshSettings();
      clearTimeout(retry);
      if (!done && watching) retry = setTimeout(sync, RETRY_MS);
    }
    void sync();
    const stops = [onForeground(sync), onReconnect(sync), onClockJump(sync)];
    return () => {
      watching = false;
      clearTimeout(retry);
      for (const stop of stops) stop();
    };
  }, [userId, unsent, language, permission]);
}
