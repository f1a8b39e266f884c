/** @jsxImportSource preact */
import { getIcon } from '@salon/contract/chain';
import { pathOf } from '@salon/contract/client';
import type { Reply } from '@salon/contract/endpoint';
import { getService } from '@salon/contract/service';
import {
  bestCardLanguage,
  CARD_LANGUAGES,
  type CardLanguage,
  LANGUAGE_NAMES,
} from '@salon/domain/charts/card-languages';
import { standingOf } from '@salon/domain/line/standing';
import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { LINE_PHRASES, operatorText, sayIn } from '../../strings/phrases.ts';
import { TICKET_PHRASES } from '../../strings/ticket-phrases.ts';
import { applyPalette } from '../../ui/apply-palette.ts';
import { GiveUp } from './GiveUp.tsx';
import { headlineOf, Stub } from './Stub.tsx';
import { api, barcode, useTicket } from './ticket.ts';
import { useAlerts } from './use-alerts.ts';

/** The logo itself can outweigh the whole page. */
const SMALL_LOGO = pathOf(getIcon, { params: { name: 'icon-192.png' } });
const LANGUAGE_KEY = 'salon-ticket-language';
/** Only Safari on an iPhone or iPad has this. */
const IS_IOS = 'standalone' in navigator && !('PushManager' in window);

function Place({ language }: { language: CardLanguage }): ComponentChildren {
  const say = sayIn({ ...LINE_PHRASES, ...TICKET_PHRASES }, language);
  const { ticket, line: live, trouble, giveUp } = useTicket();
  // With no counter, nobody tells the line who has been served.
  const tended = live?.closed !== 'no_counter';
  const line = tended ? live : undefined;
  const standing = ticket && standingOf(ticket, line, line ? Date.parse(line.asOf) : 0);
  const is = standing?.is;
  const alerts = useAlerts(language, is === 'next' || is === 'called' || is === 'held' ? is : undefined);
  const title = standing && `${standing.number} · ${headlineOf(standing, language)}`;
  useEffect(() => {
    if (title) document.title = title;
  }, [title]);

  if (!ticket || !standing)
    return (
      <div role="status" className="slip stack">
        <h1>{say(trouble === 'unknown' ? 'noTicket' : trouble ? 'offline' : 'loading')}</h1>
        {trouble && <p>{say(trouble === 'unknown' ? 'noTicketAdvice' : 'retrying')}</p>}
      </div>
    );

  const waits = is === 'waiting' || is === 'next';
  const inLine = waits || is === 'held' || is === 'store_closed';
  const doubt = trouble ? say('lost') : line?.closed === 'counter_offline' && say('storeOffline');
  return (
    <>
      {inLine && doubt && (
        <p role="alert" className="callout">
          {doubt}
        </p>
      )}
      <Stub ticket={ticket} line={line} standing={standing} language={language} />
      {waits && tended && !alerts.by && (
        <button type="button" className="primary" onClick={alerts.turnOn}>
          {say('tellMe')}
        </button>
      )}
      {waits && alerts.by && (
        <p role="status" className="callout good">
          {alerts.by === 'push' ? say('byPush') : `${say('byPage')} ${IS_IOS ? say('onIphone') : ''}`}
        </p>
      )}
      {is !== 'missed' && is !== 'cancelled' && (
        <a className={inLine ? 'button' : 'button primary'} href={`/survey/scan?barcode=${barcode}`}>
          {say('earnStamp')}
        </a>
      )}
      {inLine && <GiveUp language={language} onGiveUp={giveUp} />}
    </>
  );
}

export function TicketPage(): ComponentChildren {
  const [chain, setChain] = useState<Reply<typeof getService>>();
  const [chosen, setChosen] = useState(() =>
    bestCardLanguage([localStorage.getItem(LANGUAGE_KEY) ?? '', ...navigator.languages]),
  );
  const language = chosen ?? 'en';

  useEffect(() => void api(getService).then(setChain, () => {}), []);
  useEffect(() => chain && applyPalette(chain.accent), [chain]);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  function choose(tag: string): void {
    localStorage.setItem(LANGUAGE_KEY, tag);
    setChosen(tag as CardLanguage);
  }

  return (
    <main className="stack">
      <header>
        <div className="store-heading">
          {chain?.logoUrl && <img src={SMALL_LOGO} alt="" />}
          <strong>{chain && operatorText(chain.name, chain.nameTranslations, language)}</strong>
        </div>
        <select
          aria-label={sayIn(LINE_PHRASES, language)('language')}
          value={language}
          onChange={(event) => choose(event.currentTarget.value)}
        >
          {CARD_LANGUAGES.map((each) => (
            <option key={each} value={each} lang={each}>
              {LANGUAGE_NAMES[each]}
            </option>
          ))}
        </select>
      </header>
      <Place language={language} />
    </main>
  );
}
