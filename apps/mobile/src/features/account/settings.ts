import { Refusal } from '@salon/contract/errors';
import { getMe, MAX_FAVOURITE_STORES, type Me, type MeChanges, updateMe } from '@salon/contract/me';
import { api } from '../../data/api';
import { ACCOUNT_FIELDS, type Settings, settings } from '../../data/settings';
import { deviceTimeZone } from '../../device/local-calendar';
import { currentLanguage } from '../../strings/language';
import { scheduleOwnReminder } from '../reminders/schedule-reminders';
import { favourites, takeFavourites, withStars } from '../stores/favourites';
import { compareAtSignIn, disputed, type Field } from './disputes';
import { registerForPush } from './push';
import { getSession } from './session';

let turn: Promise<unknown> = Promise.resolve();
let waiting: Promise<boolean> | undefined;

function pick(local: Settings, fields: readonly Field[]): MeChanges {
  return Object.fromEntries(fields.map((field) => [field, local[field]]));
}

/** Once the two have met, what is changed on this device wins. Before that, it may be someone else's. */
async function unsentChanges(local: Settings, me: Me): Promise<MeChanges> {
  if (local.mergedWith === me.id) return pick(local, local.unsent);
  const { fills, differs } = compareAtSignIn(local, me);
  if (differs.length > 0) await disputed.update(() => pick(local, differs));
  return pick(local, fills);
}

/** A value that the server refuses, such as a zone that it does not know, must not hold back the others. */
async function send(me: Me, changes: MeChanges): Promise<Me> {
  const news = Object.entries(changes).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(me[field as keyof Me]),
  );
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
  const [before] = await Promise.all([api(getMe), favourites.loaded]);
  const sent = settings.get();
  const stars = favourites.get().unsent;
  const me = await send(before, {
    ...(await unsentChanges(sent, before)),
    favouriteStores: withStars(before.favouriteStores, stars).slice(-MAX_FAVOURITE_STORES),
    language: currentLanguage(),
    timeZone: deviceTimeZone(),
  });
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
      lastVisitedStore: me.lastVisitedStore ?? current.lastVisitedStore,
    };
  });
  if (!stillSignedIn()) return;
  await takeFavourites(me.favouriteStores, stars);

  // The device says that it has the reminder before it gives its address, so the server never pushes a second.
  const scheduledFor = await scheduleOwnReminder();
  if (scheduledFor && me.remindAt) await send(me, { reminderScheduledFor: scheduledFor });
  if (stillSignedIn()) await registerForPush(me);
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
