import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { onClockJump, serverNow, toDeviceTime } from '../data/clock';
import { alertStrings } from '../strings/alerts';
import { stringsNow } from '../strings/language';
import { Alert, type AlertPermission } from './alert';

/** Whether an alert reaches the customer while the app is closed. */
export const NOTIFIES_WHEN_CLOSED: boolean = true;

/** Pushes that name no channel use this one too. */
const CHANNEL = 'default';

const Tapped = v.object({ route: v.pipe(v.string(), v.regex(/^\/(?!\/)/)) });

function permissionOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): AlertPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither an alert nor the permission prompt without one. iOS ignores it. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: stringsNow(alertStrings).channel,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function alertPermission(): Promise<AlertPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askAlertPermission(): Promise<AlertPermission> {
  await openChannel();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

export async function scheduleAlert(alert: Alert): Promise<void> {
  const { id, title, body, atMs } = alert;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: alert },
    trigger:
      atMs > serverNow()
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: toDeviceTime(atMs),
            channelId: CHANNEL,
          }
        : null,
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

/** The system counts by the phone's clock, so each alert moves when the server's turns out to differ. */
async function followServerClock(): Promise<void> {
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
  const stopFollowing = onClockJump(() => void followServerClock().catch(console.warn));
  return () => {
    taps.remove();
    stopFollowing();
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
