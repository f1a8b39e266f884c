import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { onClockJump, serverNow, toDeviceTime } from '../data/clock';
import { settings } from '../data/settings';
import { alertStrings } from '../strings/alerts';
import { currentLanguage, stringsNow } from '../strings/language';
import { Alert, type AlertPermission, LINE_ALERTS, wordsOf } from './alert';

/** Whether an alert reaches the customer while the app is closed. */
export const NOTIFIES_WHEN_CLOSED: boolean = true;

/** The server's pushes name the same two, so that a customer can mute reminders and still be called. */
const CHANNELS = { usual: 'default', line: 'line' } as const;

const Tapped = v.object({ route: v.pipe(v.string(), v.regex(/^\/(?!\/)/)) });

function permissionOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): AlertPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither an alert nor the permission prompt without one. iOS ignores it. */
async function openChannels(): Promise<void> {
  const t = stringsNow(alertStrings);
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNELS.usual, { name: t.channel, importance });
  await Notifications.setNotificationChannelAsync(CHANNELS.line, { name: t.lineChannel, importance });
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
  const channelId = id.startsWith(LINE_ALERTS) ? CHANNELS.line : CHANNELS.usual;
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
  const stopRewording = settings.subscribe(() => {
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

let knownToken: string | null = null;

/** Null without permission, a network or a build that is set up for push. The app works without it. */
export async function pushToken(): Promise<string | null> {
  if ((await alertPermission()) !== 'granted') return null;
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  knownToken ??= await Notifications.getExpoPushTokenAsync({ projectId }).then(
    ({ data }) => data,
    () => null,
  );
  return knownToken;
}
