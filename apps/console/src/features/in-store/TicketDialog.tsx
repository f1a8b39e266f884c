import type { PrintedTicket } from '@salon/contract/counter';
import type { OwnDevice } from '@salon/contract/devices';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { SECOND_MS } from '@salon/domain/time/duration';
import { ticketUrl } from '@salon/domain/visits/barcode';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { publicOrigin } from '../../data/public-origin.ts';
import { KIOSK_PHRASES } from '../../strings/kiosk-phrases.ts';
import { LINE_PHRASES, sayIn, timeText, waitText } from '../../strings/phrases.ts';
import { CodeImage } from '../../ui/CodeImage.tsx';
import { useChain } from './chain.ts';
import { Dialog } from './Dialog.tsx';
import { StoreHeading } from './StoreHeading.tsx';

/** For each ticket: long enough to scan it, and short enough that the next customer does not find it. */
const SHOWN_MS = 45 * SECOND_MS;
const PRINTS_AT_ONCE = new URLSearchParams(location.search).has('print');

export type ShownTicket = Omit<PrintedTicket, 'url'>;

interface Props {
  tickets: ShownTicket[];
  device: OwnDevice;
  language: CardLanguage;
  onClose: () => void;
}

/** A party's tickets as they are shown, and as they print on receipt paper, one to a page. */
export function TicketDialog({ tickets, device, language, onClose }: Props): ReactNode {
  const say = sayIn({ ...LINE_PHRASES, ...KIOSK_PHRASES }, language);
  const origin = publicOrigin(useChain());
  const paper = useRef<HTMLDivElement>(null);
  const expire = useEffectEvent(onClose);
  const count = tickets.length;

  useEffect(() => {
    const images = [...(paper.current?.querySelectorAll('img') ?? [])];
    // A logo that cannot be fetched holds no ticket up.
    if (PRINTS_AT_ONCE) void Promise.allSettled(images.map((image) => image.decode())).then(() => print());
    const timer = setTimeout(expire, SHOWN_MS * count);
    return () => clearTimeout(timer);
  }, [count]);

  return (
    <Dialog
      label={`${say('yourNumber')} ${tickets.map(({ number }) => number).join(', ')}`}
      onClose={onClose}
    >
      <div ref={paper} lang={language} className="tickets">
        {tickets.map(({ number, barcode, issuedAt, ahead, wait }) => (
          <div key={barcode} className="ticket stack tight">
            <StoreHeading device={device} language={language} />
            <small>{timeText(issuedAt, language, device.timeZone, 'date')}</small>
            <span className="label">{say('yourNumber')}</span>
            <span className="ticket-number">{number}</span>
            {wait && (
              <strong>
                {say('ahead', ahead)} · {waitText(wait, language)}
              </strong>
            )}
            <hr />
            <CodeImage format="qr" text={ticketUrl(origin, barcode)} label={say('qr')} width="9rem" />
            <small>{say('scanAdvice')}</small>
            <CodeImage format="code128" text={barcode} label={say('barcode')} width="100%" />
            <code>{barcode}</code>
          </div>
        ))}
      </div>
      <div lang={language} className="buttons">
        <button type="button" onClick={() => print()}>
          {say('print')}
        </button>
        <button type="button" className="primary" onClick={onClose}>
          {say('done')}
        </button>
      </div>
    </Dialog>
  );
}
