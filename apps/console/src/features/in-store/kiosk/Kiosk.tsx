import { CARD_LANGUAGES, type CardLanguage, LANGUAGE_NAMES } from '@salon/domain/charts/card-languages';
import { MAX_PARTY } from '@salon/domain/line/check-in';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { KIOSK_PHRASES } from '../../../strings/kiosk-phrases.ts';
import { useLanguage } from '../../../strings/language.ts';
import { LINE_PHRASES, sayIn, timeText, waitText } from '../../../strings/phrases.ts';
import { whyClosed } from '../closed-text.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { Notices } from '../Notices.tsx';
import { StoreHeading } from '../StoreHeading.tsx';
import { TicketDialog } from '../TicketDialog.tsx';
import { useLine } from '../use-line.ts';
import { usePassing } from '../use-passing.ts';
import { Prices } from './Prices.tsx';
import { useTicketIssue } from './use-ticket-issue.ts';

const PARTY_SIZES = Array.from({ length: MAX_PARTY - 1 }, (_, index) => index + 2);
/** Longer than anyone needs to take a ticket. The next customer finds the store's own language. */
const VISITOR_LANGUAGE_MS = 4 * MINUTE_MS;

export function Kiosk({ api, device }: DeviceProps): ReactNode {
  const usual = useLanguage();
  const [visitors, setVisitors] = usePassing<CardLanguage>(VISITOR_LANGUAGE_MS);
  const language = visitors ?? usual;
  const say = sayIn({ ...LINE_PHRASES, ...KIOSK_PHRASES }, language);
  const { line, lost } = useLine(api, device);
  const { tickets, failed, busy, issue, clear } = useTicketIssue(api);
  const [refusal, advice] = lost
    ? [say('toCounter'), say('offline')]
    : whyClosed(line, language, device.timeZone);

  return (
    <>
      <main className="kiosk" lang={language} data-busy={busy}>
        <header>
          <StoreHeading device={device} language={language} />
          {!visitors && <LanguageButton />}
          <label>
            <Globe />
            <select
              aria-label={say('language')}
              value={language}
              onChange={({ target }) => setVisitors(target.value as CardLanguage)}
            >
              {CARD_LANGUAGES.map((each) => (
                <option key={each} value={each} lang={each}>
                  {LANGUAGE_NAMES[each]}
                </option>
              ))}
            </select>
          </label>
        </header>
        <Notices api={api} storeCode={device.storeCode} language={language} />
        <div className="kiosk-body">
          {refusal ? (
            <p className="kiosk-main" role="status">
              {refusal}
              <small>{advice}</small>
            </p>
          ) : (
            <div className="stack">
              <p className="kiosk-wait" role="status">
                {line?.wait && (
                  <>
                    <span>{say('waitingCount', line.waiting.length + line.held.length)}</span>
                    <span>{waitText(line.wait, language)}</span>
                  </>
                )}
              </p>
              <button type="button" className="kiosk-main primary" disabled={busy} onClick={() => issue(1)}>
                {say('takeTicket')}
              </button>
              <fieldset disabled={busy}>
                <legend>{say('together')}</legend>
                <div className="buttons">
                  {PARTY_SIZES.map((size) => (
                    <button key={size} type="button" onClick={() => issue(size)}>
                      {say('people', size)}
                    </button>
                  ))}
                </div>
              </fieldset>
              <p role="alert" className="danger">
                {failed && say('notIssued')}
              </p>
              {line?.lastAdmissionAt && (
                <p>{say('lastAdmission', timeText(line.lastAdmissionAt, language, device.timeZone))}</p>
              )}
            </div>
          )}
          <Prices api={api} storeCode={device.storeCode} language={language} />
        </div>
      </main>
      {tickets && (
        <TicketDialog
          tickets={tickets}
          device={device}
          language={language}
          onClose={() => {
            clear();
            setVisitors(undefined);
          }}
        />
      )}
    </>
  );
}
