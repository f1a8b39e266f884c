import { Refusal } from '@salon/contract/errors';
import { getMe, type Me, type MeChanges, updateMe } from '@salon/contract/me';
import { api } from '../../data/api';
import { ACCOUNT_FIELDS, type Settings, settings } from '../../data/settings';
import { deviceTimeZone } from '../../device/local-calendar';
import { pushToken } from '../../device/notifications';
import { currentLanguage } from '../../strings/language';
import { scheduleOwnReminder } from '../reminders/schedule-reminders';
import { getSession, rememberPushToken } from './session';

let turn: Promise<unknown> = Promise.resolve();
let waiting: Promise<boolean> | undefined;

/** What was set on this device wins over the account's value, except that a merge keeps the later cut. */
function unsentChanges(local: Settings, me: Me): MeChanges {
  const keepsAccountsCut =
    local.mergedWith !== me.id &&
    me.lastCutAt !== null &&
    (local.lastCutAt === null || Date.parse(local.lastCutAt) < Date.parse(me.lastCutAt));
  const fields = local.unsent.filter((field) => !(field === 'lastCutAt' && keepsAccountsCut));
  return Object.fromEntries(fields.map((field) => [field, local[field]]));
}

/** A value that the server refuses, such as a zone that it does not know, must not hold back the others. */
async function send(me: Me, changes: MeChanges): Promise<Me> {
  const news = Object.entries(changes).filter(([field, value]) => value !== me[field as keyof Me]);
  if (news.length === 0 || getSession().user?.id !== me.id) return me;
  try {
    return await api(updateMe, { body: Object.fromEntries(news) });
  } catch (error) {
    const refused = error instanceof Refusal ? error.details?.field : undefined;
    const rest = news.filter(([field]) => field !== refused);
    if (rest.length === news.length) throw error;
    return send(me, Object.fromEntries(rest));
  }
}

async function exchange(): Promise<void> {
  waiting = undefined;
  if (!getSession().user) return;
  const before = await api(getMe);
  const sent = settings.get();
  const device = { language: currentLanguage(), timeZone: deviceTimeZone() };
  const me = await send(before, { ...unsentChanges(sent, before), ...device });
  const stillSignedIn = (): boolean => getSession().user?.id === me.id;

  await settings.update((current) => {
    if (!stillSignedIn()) return current;
    const unsent = current.unsent.filter((field) => current[field] !== sent[field]);
    const taken = ACCOUNT_FIELDS.filter((field) => !unsent.includes(field)).map((field) => [
      field,
      me[field],
    ]);
    return {
      ...current,
      ...Object.fromEntries(taken),
      unsent,
      mergedWith: me.id,
      remindedFor: me.remindedFor,
    };
  });
  if (!stillSignedIn()) return;

  // The phone says that it has the reminder in the same request as its token, so the server never pushes a second.
  const scheduledFor = await scheduleOwnReminder();
  const token = await pushToken();
  if (token && stillSignedIn()) await rememberPushToken(token);
  await send(me, {
    ...(scheduledFor && me.remindAt && { reminderScheduledFor: scheduledFor }),
    ...(token && { pushToken: token }),
  });
}

/** Sends this device's changes to the account and takes the account's. Resolves to whether it got through. */
export function refreshSettings(): Promise<boolean> {
  // Calls made during one exchange share the next.
  waiting ??= turn.then(exchange).then(
    () => true,
    () => false,
  );
  turn = waiting;
  return waiting;
}
