import { isRefusal, Refusal } from '@salon/contract/errors';
import { alertTag } from '@salon/contract/push';
import { nextMorningMs } from '@salon/domain/people/morning';
import { calendarOf, type IsoMonth, localMonth } from '@salon/domain/time/calendar';
import { eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { type AuditActor, audit } from '../audit/audit.ts';
import { type Audience, enqueueBroadcast } from '../push/broadcasts.ts';
import type { Wording } from '../push/outbox.ts';
import { undrawnMonths } from './entries.ts';
import { holdDraw } from './hold-draw.ts';
import { type Draw, drawEntries } from './schema.ts';

export const ENTRANTS: Audience = {
  name: 'draw-entrants',
  members: (db, month) =>
    db.select({ id: drawEntries.userId }).from(drawEntries).where(eq(drawEntries.month, month)),
  tag: alertTag.draw,
};

/** The same for winners and losers. */
function announcement(month: IsoMonth): Wording {
  const name = (locale: string): string =>
    new Date(`${month}-01`).toLocaleDateString(locale, { month: 'long', timeZone: 'UTC' });
  return {
    en: { title: `The ${name('en')} draw has been held`, body: 'Your next stamp opens your result.' },
    ja: { title: `${name('ja')}の抽選を行いました`, body: '次のスタンプで結果が開きます。' },
  };
}

/** What both "Run draw" and the job do. */
export async function runDraw(deps: Deps, month: IsoMonth, actor: AuditActor): Promise<Draw> {
  const nowMs = deps.clock.now();
  const { timeZone } = deps.config;
  if (month >= localMonth(nowMs, timeZone)) throw new Refusal('month_not_over', 'This month is not over yet');
  return deps.database.transaction(async (tx) => {
    const { draw, isNew } = await holdDraw(tx, month, nowMs);
    if (!isNew) return draw;
    await enqueueBroadcast(tx, ENTRANTS, {
      subject: month,
      wording: announcement(month),
      route: '/stamps',
      sendAt: nextMorningMs(nowMs, calendarOf(timeZone)),
    });
    await audit(tx, { actor, action: 'draw.run', subject: month, details: { entries: draw.entries }, nowMs });
    return draw;
  });
}

/** Every finished month with entries and prizes, so that one missed while the server was down is made up. */
export async function runDueDraws(deps: Deps): Promise<void> {
  const current = localMonth(deps.clock.now(), deps.config.timeZone);
  for (const month of await undrawnMonths(deps.db)) {
    if (month >= current) return;
    await runDraw(deps, month, 'scheduled job').catch((error: unknown) => {
      if (!isRefusal(error, 'no_prizes')) throw error;
    });
  }
}
