const scheduled = new Map();
const tapListeners = new Set();
let permission = 'granted';
let answer = 'granted';
let pushToken = null;

const status = () => ({ granted: permission === 'granted', canAskAgain: permission !== 'denied' });

/** The phone's notification centre, as the app meets it through expo-notifications. */
export const fakeNotifications = {
  /** `atMs` is by the device's clock, and null for one that shows at once. */
  scheduled: () =>
    [...scheduled.values()].map(({ identifier, content, trigger }) => ({
      id: identifier,
      title: content.title,
      body: content.body,
      route: content.data.route,
      channel: trigger?.channelId,
      atMs: trigger?.type === 'date' ? Number(trigger.date) : null,
    })),
  /** `answerWhenAsked` is what the customer says to the system's question. */
  setPermission(now, answerWhenAsked = now) {
    permission = now;
    answer = answerWhenAsked;
  },
  /** Null for a build that cannot get one. */
  setPushToken(token) {
    pushToken = token;
  },
  tap(id) {
    for (const listener of tapListeners) listener({ notification: { request: scheduled.get(id) } });
  },
  reset() {
    scheduled.clear();
    pushToken = 'ExponentPushToken[test]';
    fakeNotifications.setPermission('granted');
  },
};

export const nativeModule = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: async () => status(),
  async requestPermissionsAsync() {
    if (permission === 'undetermined') permission = answer;
    return status();
  },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},
  scheduleNotificationAsync: async (request) => void scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void scheduled.delete(id),
  dismissNotificationAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getExpoPushTokenAsync: async () =>
    pushToken ? { data: pushToken } : Promise.reject(new Error('No token')),
};
