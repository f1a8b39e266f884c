import type { PrintedTicket } from '@salon/contract/counter';
import type { OwnDevice } from '@salon/contract/devices';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type ReactNode, useEffect, useRef } from 'react';
import { inStoreStrings } from '../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { CodeImage } from '../../ui/CodeImage.tsx';
import { Dialog } from './Dialog.tsx';
import { Wait } from './Wait.tsx';

/** Long enough to scan it, and short enough that the next customer does not find it. */
const SHOWN_MS = 45 * SECOND_MS;
const PRINTS_AT_ONCE = new URLSearchParams(location.search).has('print');

interface Props {
  ticket: PrintedTicket;
  device: OwnDevice;
  onClose: () => void;
}

/** A ticket as it is shown, and as it prints on receipt paper. */
export function TicketDialog({ ticket, device, onClose }: Props): ReactNode {
  const t = useStrings(inStoreStrings);
  const paper = useRef<HTMLDivElement>(null);
  const issuedAt = new Date(ticket.issuedAt).toLocaleString(useLanguage() === 'en' ? 'en-GB' : 'ja', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: device.timeZone,
  });

  useEffect(() => {
    const images = [...(paper.current?.querySelectorAll('img') ?? [])];
    if (PRINTS_AT_ONCE) void Promise.all(images.map((image) => image.decode())).then(() => print());
    const timer = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  return (
    <Dialog label={`${t.yourNumber} ${ticket.number}`} onClose={onClose}>
      <div ref={paper} className="ticket stack tight">
        <strong>{device.storeName}</strong>
        <small>{issuedAt}</small>
        <span className="label">{t.yourNumber}</span>
        <span className="ticket-number">{ticket.number}</span>
        {ticket.wait && (
          <strong>
            {t.ahead(ticket.ahead)} · <Wait wait={ticket.wait} />
          </strong>
        )}
        <hr />
        <CodeImage format="qr" text={ticket.url} label={t.qr} width="9rem" />
        <small>{t.scanAdvice}</small>
        <CodeImage format="code128" text={ticket.barcode} label={t.barcode} width="100%" />
        <code>{ticket.barcode}</code>
      </div>
      <div className="buttons">
        <button type="button" onClick={() => print()}>
          {t.print}
        </button>
        <button type="button" className="primary" onClick={onClose}>
          {t.done}
        </button>
      </div>
    </Dialog>
  );
}
