import { ALERT_CHANNELS } from '@salon/contract/push';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { onClockJump, serverNow, toDeviceTime } from '../../data/clock';
import { alertStrings } from '../../strings/alerts';
import { currentLanguage, stringsNow, watchLanguage } from '../../strings/language';
import { Alert, type AlertPermission, LINE_ALERTS, Tapped, wordsOf } from './alert';

/** Whether an alert reaches the customer while the app is closed. */
export const NOTIFIES_WHEN_CLOSED: boolean = true;

function permissionOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): AlertPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither an alert nor the permission prompt without one. Two let a customer mute reminders and still be called. */
async function openChannels(): Promise<void> {
  const t = stringsNow(alertStrings);
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNELS.ordinary, { name: t.channel, importance });
  await Notifications.setNotificationChannelAsync(ALERT_CHANNELS.urgent, { name: t.lineChannel, importance });
}

export async function alertPermission(): Promise<AlertPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askAlertPermission(): Promise<AlertPermission> {
  await openChannels();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

export async function scheduleAlert(alert: Alert): Promise<void> {
  const { id, atMs } = alert;
  const { title, body } = wordsOf(alert, currentLanguage());
  const channelId = id.startsWith(LINE_ALERTS) ? ALERT_CHANNELS.urgent : ALERT_CHANNELS.ordinary;
  await openChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: alert },
    trigger:
      atMs > serverNow()
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: toDeviceTime(atMs),
            channelId,
          }
        : { channelId },
  });
}

export async function cancelAlert(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export async function cancelAlerts(idPrefix: string): Promise<void> {
  const shown = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
  for (const { identifier } of [...shown, ...(await Notifications.getAllScheduledNotificationsAsync())])
    if (identifier.startsWith(idPrefix)) await cancelAlert(identifier);
}

/** The system holds an alert's words, and its time by the phone's clock. Both can go out of date. */
async function scheduleAllAgain(): Promise<void> {
  for (const { content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!v.is(Alert, content.data)) continue;
    await Notifications.cancelScheduledNotificationAsync(content.data.id);
    await scheduleAlert(content.data);
  }
}

/** Shows alerts while the app is open too, and reports a tap, the one that started the app included. */
export function watchAlerts(onOpen: (route: string) => void): () => void {
  // A push may name a channel before this phone has scheduled anything.
  openChannels().catch(console.warn);
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  function open(response: Notifications.NotificationResponse | null): void {
    const data = response?.notification.request.content.data;
    if (!v.is(Tapped, data)) return;
    Notifications.clearLastNotificationResponse();
    onOpen(data.route);
  }
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  const again = (): void => void scheduleAllAgain().catch(console.warn);
  let language = currentLanguage();
  const stopRewording = watchLanguage(() => {
    if (language !== currentLanguage()) again();
    language = currentLanguage();
  });
  const stops = [onClockJump(again), stopRewording, () => taps.remove()];
  return () => {
    for (const stop of stops) stop();
  };
}

/** The system shows due alerts, so the app has none to draw. */
export function useDueAlerts(): Alert[] {
  return [];
}
