import { pathOf } from '@salon/contract/client';
import { alertTag } from '@salon/contract/push';
import { unsubscribe } from '@salon/contract/reminders';
import type { Language } from '@salon/domain/people/profile';
import { inArray, lte } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { type User, users } from '../accounts/schema.ts';
import type { PlainMail } from '../mail/send-mail.ts';
import { enqueuePushesOrMail, type Wording } from '../push/outbox.ts';

const BATCH = 500;
const ROUTE = '/forecast';

const WORDING: Wording = {
  en: {
    title: 'Time for a cut',
    body: 'Your usual time between cuts has passed. See when your store is quiet.',
  },
  ja: {
    title: 'そろそろカットの時期です',
    body: 'いつものカット周期になりました。空いている時間を見てみましょう。',
  },
};

const WHY_MAILED: Record<Language, string> = {
  en: 'You turned this reminder on in our app. To turn it off:',
  ja: 'アプリでリマインダーをオンにした方にお送りしています。オフにするにはこちら：',
};

function reminderMail(
  publicUrl: string,
  user: Pick<User, 'email' | 'language' | 'unsubscribeKey'>,
): PlainMail {
  const { email: to, language, unsubscribeKey: key } = user;
  const { title: subject, body } = WORDING[language];
  const unsubscribeUrl = publicUrl + pathOf(unsubscribe, { params: { key }, query: { language } });
  const text = [body, publicUrl + ROUTE, '', WHY_MAILED[language], unsubscribeUrl].join('\n');
  return { to, language, subject, text, unsubscribeUrl };
}

/** Settles every reminder whose time has come, and sends those that no phone has scheduled for itself. */
export async function sendDueReminders({ database, clock, config }: Deps): Promise<void> {
  const nowMs = clock.now();
  const { id, email, language, unsubscribeKey, reminderDueOn, reminderScheduledFor } = users;
  for (let settled = BATCH; settled === BATCH; ) {
    settled = await database.transaction(async (tx) => {
      const due = await tx
        .select({ id, email, language, unsubscribeKey, reminderDueOn, reminderScheduledFor })
        .from(users)
        .where(lte(users.remindAt, nowMs))
        .limit(BATCH)
        .for('no key update', { skipLocked: true });
      await tx
        .update(users)
        .set({ remindedFor: reminderDueOn, reminderDueOn: null, remindAt: null, reminderScheduledFor: null })
        .where(
          inArray(
            id,
            due.map((user) => user.id),
          ),
        );
      const recipients = due
        .filter((user) => user.reminderScheduledFor !== user.reminderDueOn)
        .map((user) => ({
          userId: user.id,
          tag: alertTag.reminder(user.reminderDueOn ?? ''),
          mail: reminderMail(config.publicUrl, user),
        }));
      await enqueuePushesOrMail(tx, { wording: WORDING, route: ROUTE, sendAt: nowMs }, recipients);
      return due.length;
    });
  }
}
