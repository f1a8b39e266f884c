import type { ReactNode } from 'react';
import { inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { TicketDialog } from '../TicketDialog.tsx';
import { useLine } from '../use-line.ts';
import { useTicketIssue } from '../use-ticket-issue.ts';
import { Wait } from '../Wait.tsx';

export function Kiosk({ api, device }: DeviceProps): ReactNode {
  const t = useStrings(inStoreStrings);
  const { line, lost } = useLine(api, device.storeCode);
  const { ticket, error, busy, issue, clear } = useTicketIssue(api);
  return (
    <>
      <main className="kiosk">
        <header>
          <h1>{device.storeName}</h1>
          <LanguageButton />
        </header>
        <p className="kiosk-wait" role="status">
          {lost && t.offline}
          {!lost && line?.wait && (
            <>
              <span>{t.waitingCount(line.waiting.length + line.held.length)}</span>
              <span>
                <Wait wait={line.wait} />
              </span>
            </>
          )}
        </p>
        {line?.paused ? (
          <p className="kiosk-main">
            {t.paused}
            <small>{t.askStaff}</small>
          </p>
        ) : (
          <button type="button" className="kiosk-main primary" disabled={busy} onClick={issue}>
            {t.takeTicket}
          </button>
        )}
        <p role="alert" className="danger">
          {error !== undefined && t.notIssued}
        </p>
      </main>
      {ticket && <TicketDialog ticket={ticket} device={device} onClose={clear} />}
    </>
  );
}
