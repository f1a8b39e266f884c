import { createClient } from '@salon/contract/client';
import { isRefusal } from '@salon/contract/errors';
import { followLine } from '@salon/contract/follow-line';
import { getIssuedTicket, giveUpPlace, type IssuedTicket, type PublicLine } from '@salon/contract/queue';
import { isOutdated } from '@salon/domain/line/standing';
import { SECOND_MS } from '@salon/domain/time/duration';
import { useEffect, useState } from 'preact/hooks';

const RETRY_MS = 5 * SECOND_MS;

export const api = createClient({ baseUrl: '' });
export const barcode = location.pathname.split('/')[2] ?? '';
const params = { barcode };

interface FollowedTicket {
  ticket: IssuedTicket | undefined;
  line: PublicLine | undefined;
  /** Why there is no ticket, or why what is shown may be old. */
  trouble: 'unknown' | 'lost' | undefined;
  giveUp: () => Promise<void>;
}

export function useTicket(): FollowedTicket {
  const [ticket, setTicket] = useState<IssuedTicket>();
  const [line, setLine] = useState<PublicLine>();
  const [trouble, setTrouble] = useState<FollowedTicket['trouble']>();
  const [inBackground, setInBackground] = useState(document.hidden);
  const storeCode = ticket?.storeCode;
  // An unknown ticket is asked for again too: a counter that is offline may have issued it.
  const needsReading = !ticket || (line !== undefined && isOutdated(ticket, line));

  useEffect(() => {
    if (!needsReading) return;
    const read = (): Promise<void> =>
      api(getIssuedTicket, { params }).then(
        (fresh) => {
          setTicket(fresh);
          setTrouble(undefined);
        },
        (error) => setTrouble(isRefusal(error, 'not_found') ? 'unknown' : 'lost'),
      );
    void read();
    const timer = setInterval(read, RETRY_MS);
    return () => clearInterval(timer);
  }, [needsReading]);

  useEffect(() => document.addEventListener('visibilitychange', () => setInBackground(document.hidden)), []);

  // It goes on after the place has ended, since the counter can undo that.
  useEffect(() => {
    if (!storeCode) return;
    return followLine({
      api,
      baseUrl: '',
      fetch: (url, init) => fetch(url, init),
      storeCode,
      inBackground,
      onLine(fresh) {
        setLine(fresh);
        setTrouble(undefined);
      },
      onLost: () => setTrouble('lost'),
    });
  }, [storeCode, inBackground]);

  async function giveUp(): Promise<void> {
    setTicket(await api(giveUpPlace, { params }));
    // Until the next one comes, the line on hand would still show the place.
    setLine(undefined);
  }

  return { ticket, line, trouble, giveUp };
}
