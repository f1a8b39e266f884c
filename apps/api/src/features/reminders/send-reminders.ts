import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { enqueuePushes, type Wording } from '../push/outbox.ts';

const BATCH = 2_000;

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

/** Settles every reminder whose time has come, and pushes those that no phone has scheduled for itself. */
export async function sendDueReminders({ database, clock }: Deps): Promise<void> {
  const nowMs = clock.now();
  for (let settled = BATCH; settled === BATCH; ) {
    settled = await database.transaction(async (tx) => {
      const due = await rows<{ userId: string; onPhone: boolean | null }>(
        tx,
        sql`
          with due as materialized (
            select id, reminder_scheduled_for = reminder_due_on as on_phone from users
            where remind_at <= ${iso(nowMs)} limit ${BATCH} for no key update skip locked)
          update users
          set reminded_for = reminder_due_on, reminder_due_on = null, remind_at = null, reminder_scheduled_for = null
          from due where users.id = due.id
          returning users.id as "userId", on_phone as "onPhone"`,
      );
      const userIds = due.filter(({ onPhone }) => !onPhone).map(({ userId }) => userId);
      await enqueuePushes(tx, userIds, { wording: WORDING, route: '/forecast', sendAt: nowMs });
      return due.length;
    });
  }
}
