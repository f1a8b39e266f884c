/** @jsxImportSource preact */
import type { IssuedTicket, PublicLine } from '@salon/contract/queue';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { Standing } from '@salon/domain/line/standing';
import type { ComponentChildren } from 'preact';
import {
  CLOSURE_PHRASES,
  LINE_PHRASES,
  operatorText,
  sayIn,
  timeText,
  waitText,
} from '../../strings/phrases.ts';
import { TICKET_PHRASES } from '../../strings/ticket-phrases.ts';

interface Props {
  ticket: IssuedTicket;
  line: PublicLine | undefined;
  standing: Standing;
  language: CardLanguage;
}

export function headlineOf(standing: Standing, language: CardLanguage): string {
  const say = sayIn(TICKET_PHRASES, language);
  // This page knows of no journey.
  if (standing.is === 'leave_now' || standing.is === 'leave_at') return say('waiting');
  return say(standing.is);
}

function adviceOf({ ticket, line, standing, language }: Props): string | undefined {
  const say = sayIn(TICKET_PHRASES, language);
  if (standing.is === 'called' && standing.chair) return say('toChair', standing.chair);
  if (standing.is === 'held' && standing.untilMs)
    return say('heldUntil', timeText(standing.untilMs, language, ticket.timeZone));
  if (standing.is !== 'cancelled' || (standing.ending !== 'closed_now' && standing.ending !== 'day_ended'))
    return undefined;
  const reason = standing.ending === 'closed_now' && line?.closure?.reason;
  return [say('store_closed'), reason && sayIn(CLOSURE_PHRASES, language)(reason)]
    .filter(Boolean)
    .join(' · ');
}

function Figure({ label, value }: { label: string; value: string | number }): ComponentChildren {
  return (
    <fieldset aria-label={`${label}: ${value}`}>
      <span className="label">{label}</span>
      <strong>{value}</strong>
    </fieldset>
  );
}

export function Stub(props: Props): ComponentChildren {
  const { ticket, line, standing, language } = props;
  const say = sayIn({ ...LINE_PHRASES, ...TICKET_PHRASES }, language);
  const waiting = 'ahead' in standing && standing.ahead !== null ? standing : undefined;
  return (
    <section className="stub" data-standing={standing.is}>
      <div className="stack tight">
        <h1>{operatorText(ticket.storeName, ticket.storeNameTranslations, language)}</h1>
        <span className="label">{say('yourNumber')}</span>
        <span className="stub-number">{ticket.number}</span>
      </div>
      <div className="stack">
        <div role="status" className="stack tight">
          <h2>{headlineOf(standing, language)}</h2>
          <p>{adviceOf(props)}</p>
        </div>
        {waiting && (
          <div className="figures">
            <Figure label={say('aheadLabel')} value={waiting.ahead ?? 0} />
            {waiting.wait && <Figure label={say('waitLabel')} value={waitText(waiting.wait, language)} />}
          </div>
        )}
        {waiting && line?.cutting.length ? <small>{say('nowServing', line.cutting.join(', '))}</small> : null}
      </div>
    </section>
  );
}
