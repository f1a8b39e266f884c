import type { Report } from '@salon/contract/reports';
import type { Language } from '@salon/domain/people/profile';
import { HEADLINE_MEASURES, type Measure } from '@salon/domain/reports/figures';
import { type IsoDate, wallClock } from '@salon/domain/time/calendar';
import { addDays, weekdayOf } from '@salon/domain/time/dates';
import { createFormats } from '@salon/frontend/formats';
import { formatMeasure, measureStrings, unitStrings } from '@salon/frontend/measures';
import { defineStrings, stringsIn } from '@salon/frontend/strings';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { operators } from '../operators/schema.ts';
import { enqueueMail } from '../push/outbox.ts';
import { reportOf } from './read-report.ts';
import { rollUp } from './roll-up.ts';
import { weeklyMails } from './schema.ts';

/** By then even a store that never closes has ended its Sunday. */
const SEND_MINUTE = 7 * 60;
const STORES_NAMED = 5;

const mailStrings = defineStrings({
  subject: { en: (days: string) => `Last week: ${days}`, ja: (days: string) => `先週のレポート：${days}` },
  figure: {
    en: (name: string, value: string, before: string) => `${name}: ${value} (the week before: ${before})`,
    ja: (name: string, value: string, before: string) => `${name}：${value}（前の週：${before}）`,
  },
  longest: { en: 'The longest median waits:', ja: '待ち時間の中央値が長い店舗：' },
  more: {
    en: 'See every store, or stop this mail, under Reports:',
    ja: '全店舗の数値の確認と、このメールの停止は「レポート」から行えます。',
  },
});

/** The Monday whose mail was the last to fall due. */
function lastMonday({ clock, config }: Deps): IsoDate {
  const { date, minuteOfDay } = wallClock(clock.now(), config.timeZone);
  const day = minuteOfDay < SEND_MINUTE ? addDays(date, -1) : date;
  return addDays(day, -weekdayOf(day));
}

export async function weeklyMailOf(db: Db, { email }: Operator): Promise<{ language: Language | null }> {
  const [wanted] = await db
    .select({ language: weeklyMails.language })
    .from(weeklyMails)
    .innerJoin(operators, eq(operators.id, weeklyMails.operatorId))
    .where(eq(operators.email, email));
  return wanted ?? { language: null };
}

export function chooseWeeklyMail(deps: Deps, actor: Operator, language: Language | null): Promise<void> {
  return deps.database.transaction(async (tx) => {
    const [own] = await tx.select().from(operators).where(eq(operators.email, actor.email)).for('update');
    const before = await weeklyMailOf(tx, actor);
    if (!own || before.language === language) return;
    if (language)
      await tx
        .insert(weeklyMails)
        .values({ operatorId: own.id, language, sentOn: lastMonday(deps) })
        .onConflictDoUpdate({ target: weeklyMails.operatorId, set: { language } });
    else await tx.delete(weeklyMails).where(eq(weeklyMails.operatorId, own.id));
    const change = { before: { weeklyMail: before.language }, after: { weeklyMail: language } };
    await audit(tx, {
      actor,
      action: 'operator.update',
      subject: actor.email,
      ...change,
      nowMs: deps.clock.now(),
    });
  });
}

function word(
  { total, rows }: Report,
  days: string,
  link: string,
  language: Language,
): { subject: string; text: string } {
  const t = stringsIn(mailStrings, language);
  const format = createFormats(language);
  const shown = (measure: Measure, value: number | null): string =>
    formatMeasure(measure, value, format, stringsIn(unitStrings, language));
  const line = (name: string, measure: Measure, { figures, before }: Report['total']): string =>
    t.figure(name, shown(measure, figures[measure]), shown(measure, before[measure]));
  const slowest = rows
    .filter(({ figures }) => figures.medianWaitMinutes)
    .sort((a, b) => Number(b.figures.medianWaitMinutes) - Number(a.figures.medianWaitMinutes))
    .slice(0, STORES_NAMED)
    .map((row) => line(`${row.key} ${row.name}`, 'medianWaitMinutes', row));
  const paragraphs = [
    [t.subject(days)],
    HEADLINE_MEASURES.map((measure) => line(measureStrings[measure][language], measure, total)),
    ...(slowest.length > 0 ? [[t.longest, ...slowest]] : []),
    [t.more, link],
  ];
  return { subject: t.subject(days), text: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}

export async function sendWeeklyMails(deps: Deps): Promise<void> {
  const monday = lastMonday(deps);
  const due = await deps.db
    .select({ id: operators.id, email: operators.email, language: weeklyMails.language })
    .from(weeklyMails)
    .innerJoin(operators, eq(operators.id, weeklyMails.operatorId))
    .where(and(lt(weeklyMails.sentOn, monday), eq(operators.role, 'admin')));
  if (due.length === 0) return;
  await rollUp(deps);
  const week = { from: addDays(monday, -7), to: addDays(monday, -1) };
  const report = await reportOf(deps.db, undefined, week, 'store');
  const link = `${deps.config.publicUrl}/console/reports?${new URLSearchParams({ ...week, by: 'store' })}`;
  await deps.database.transaction(async (tx) => {
    for (const { email, language } of due) {
      const mail = word(report, createFormats(language).days(week.from, week.to), link, language);
      await enqueueMail(tx, { to: email, language, ...mail }, deps.clock.now());
    }
    const ids = due.map(({ id }) => id);
    await tx.update(weeklyMails).set({ sentOn: monday }).where(inArray(weeklyMails.operatorId, ids));
  });
}
