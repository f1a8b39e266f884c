import type { Closure } from '@salon/domain/line/check-in';
import type { Standing } from '@salon/domain/line/standing';
import type { Formats } from '@salon/frontend/formats';
import type { Strings } from '@salon/frontend/strings';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { standingStrings } from '../../strings/standing';

const OVER: readonly Standing['is'][] = ['done', 'missed', 'cancelled'];

export function isOver({ is }: Standing): boolean {
  return OVER.includes(is);
}

/** Still to be served. */
export function isWaiting(standing: Standing | undefined): boolean {
  return standing !== undefined && !isOver(standing) && standing.is !== 'in_chair';
}

/** Whether "I'm here" would tell the store anything. */
export function isAway(standing: Standing): boolean {
  return standing.is === 'held' || ('away' in standing && standing.away);
}

export interface Message {
  headline: string;
  /** Why, or what to do. */
  advice?: string;
  urgent?: boolean;
}

function messageOf(
  standing: Standing,
  closure: Closure | null | undefined,
  t: Strings<typeof standingStrings>,
  formats: Formats,
): Message {
  switch (standing.is) {
    case 'leave_at':
      return { headline: t.leaveAt(formats.time(standing.atMs)) };
    case 'leave_now':
    case 'next':
      return { headline: t[standing.is], urgent: true };
    case 'called':
      return {
        headline: t.called,
        advice: standing.chair === null ? undefined : t.toChair(standing.chair),
        urgent: true,
      };
    case 'held':
      return {
        headline: t.held,
        advice: standing.untilMs === null ? undefined : t.heldUntil(formats.time(standing.untilMs)),
        urgent: true,
      };
    case 'store_closed':
      return { headline: t.store_closed, advice: t.calledOff, urgent: true };
    case 'cancelled':
      if (standing.ending !== 'closed_now' && standing.ending !== 'day_ended')
        return { headline: t.cancelled };
      return {
        headline: t.store_closed,
        advice: t.closedOnYou(closure && closure.reason !== 'other' ? t[closure.reason] : ''),
      };
    default:
      return { headline: t[standing.is] };
  }
}

export function useMessages(): (standing: Standing, closure?: Closure | null) => Message {
  const t = useStrings(standingStrings);
  const formats = useFormats();
  return (standing, closure) => messageOf(standing, closure, t, formats);
}
