import { useLocalStorage, useMediaQuery } from '@mantine/hooks';
import { isRefusal } from '@salon/contract/errors';
import { chairsOf, nextUp, startInChair } from '@salon/domain/line/chairs';
import { tapOn, undoOn } from '@salon/domain/line/entries';
import { joiningWaits } from '@salon/domain/line/line-waits';
import { workingChairs } from '@salon/domain/line/presses';
import type { CounterStep } from '@salon/domain/line/steps';
import { type Line, liveCount } from '@salon/domain/line/store-line';
import type { Place } from '@salon/domain/line/taps';
import { SECOND_MS } from '@salon/domain/time/duration';
import { createFormats } from '@salon/frontend/formats';
import { type ReactNode, useMemo, useState } from 'react';
import { commonStrings } from '../../../strings/common.ts';
import { counterStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { LINE_PHRASES, sayIn, waitText } from '../../../strings/phrases.ts';
import { describeError } from '../../../strings/refusals.ts';
import { Dialog } from '../Dialog.tsx';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { StoreHeading } from '../StoreHeading.tsx';
import { type ShownTicket, TicketDialog } from '../TicketDialog.tsx';
import { usePassing } from '../use-passing.ts';
import { Callouts } from './Callouts.tsx';
import { ChairChoice } from './ChairChoice.tsx';
import { ChairSlip } from './ChairSlip.tsx';
import { issueAtCounter } from './issue-at-counter.ts';
import { LineLists } from './LineLists.tsx';
import { likeliestChair, readScan } from './scanned-ticket.ts';
import { Tools } from './Tools.tsx';
import { type RunningCounter, useCounter } from './use-counter.ts';
import { useScanner } from './use-scanner.ts';
import { numberText } from './wording.ts';

const NOTE_MS = 8 * SECOND_MS;
const ALL_CHAIRS = 0;
const AT_ONCE = { getInitialValueInEffect: false };

function Floor({
  api,
  device,
  counter,
  line,
}: DeviceProps & { counter: RunningCounter; line: Line }): ReactNode {
  const t = useStrings(counterStrings);
  const shared = useStrings(inStoreStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const format = useMemo(() => createFormats(language, device.timeZone), [language, device.timeZone]);
  const isPhone = useMediaQuery('(width < 34em)', false, AT_ONCE);
  const [chosen, choose] = useLocalStorage<number | null>({
    key: 'salon-counter-chair',
    defaultValue: null,
    ...AT_ONCE,
  });
  const [note, setNote] = usePassing<string>(NOTE_MS);
  const [ticket, setTicket] = useState<ShownTicket>();
  const [seating, setSeating] = useState<Place>();
  const [busy, setBusy] = useState(false);

  const { nowMs, act } = counter;
  const offline = counter.failure !== undefined;
  const chairs = chairsOf(line, nowMs);
  const own = chairs.find(({ number }) => number === chosen);
  const [wait] = joiningWaits(line, 1, nowMs);

  async function follow(call: Promise<unknown>): Promise<void> {
    setNote(undefined);
    setBusy(true);
    await call.catch((error) =>
      setNote(isRefusal(error, 'check_in_closed') ? t.notIssued : describeError(error, language)),
    );
    setBusy(false);
    await counter.sync();
  }

  function start(barcode: string, chair: number): void {
    setSeating(undefined);
    act((current, stamp) => startInChair(current, chair, barcode, stamp));
  }

  function takeStep(place: Place, step: CounterStep): void {
    if (step === 'start' && own) start(place.barcode, own.number);
    else if (step === 'start' && workingChairs(line) !== null) setSeating(place);
    else
      act((_, stamp) => ({ taps: [tapOn(place, step, stamp, step === 'call' ? own?.number : undefined)] }));
  }

  function undo(place: Place): void {
    act((_, stamp) => {
      const tap = undoOn(place, stamp);
      return tap && { taps: [tap] };
    });
  }

  useScanner((text) => {
    const scan = readScan(text, line, nowMs);
    if ('fault' in scan)
      return setNote(scan.fault === 'notInLine' ? t.notInLine(numberText(scan.number)) : t.notATicket);
    const chair = own?.number ?? likeliestChair(line, nowMs);
    setTicket(undefined);
    start(scan.barcode, chair);
    setNote(t.scanned(chair));
  });

  return (
    <>
      <main className="counter" data-busy={busy}>
        <header>
          <StoreHeading device={device} language={language} />
          <p className="summary">
            <span>{sayIn(LINE_PHRASES, language)('waitingCount', liveCount(line, nowMs))}</span>
            {wait && <span>{waitText(wait, language)}</span>}
          </p>
          <button
            type="button"
            disabled={busy}
            onClick={() => follow(issueAtCounter(api, counter.log, line, offline).then(setTicket))}
          >
            {t.newTicket}
          </button>
        </header>
        {isPhone && chosen === null && chairs.length > 1 ? (
          <ChairChoice
            question={t.whichIsYours}
            chairs={chairs}
            onChoose={choose}
            other={t.allChairs}
            onOther={() => choose(ALL_CHAIRS)}
          />
        ) : (
          <div className="chairs">
            {(own ? [own] : chairs).map((chair) => (
              <ChairSlip
                key={chair.number}
                chair={chair}
                nextUp={nextUp(line, nowMs)}
                nowMs={nowMs}
                act={act}
              />
            ))}
          </div>
        )}
        <div className="tools">
          <Tools api={api} line={line} nowMs={nowMs} format={format} disabled={offline} follow={follow} />
          <select
            aria-label={t.shownChairs}
            value={own?.number ?? ALL_CHAIRS}
            onChange={({ target }) => choose(Number(target.value))}
          >
            <option value={ALL_CHAIRS}>{t.allChairs}</option>
            {chairs.map(({ number }) => (
              <option key={number} value={number}>
                {shared.chair(number)}
              </option>
            ))}
          </select>
          <LanguageButton />
        </div>
        <LineLists api={api} line={line} nowMs={nowMs} format={format} onStep={takeStep} onUndo={undo} />
        <Callouts counter={counter} format={format} note={note} />
      </main>
      {ticket && (
        <TicketDialog
          tickets={[ticket]}
          device={device}
          language={language}
          onClose={() => setTicket(undefined)}
        />
      )}
      {seating && (
        <Dialog label={t.whichChair(seating.number)} onClose={() => setSeating(undefined)}>
          <ChairChoice
            question={t.whichChair(seating.number)}
            chairs={chairs}
            onChoose={(chair) => start(seating.barcode, chair)}
            other={common.cancel}
            onOther={() => setSeating(undefined)}
          />
        </Dialog>
      )}
    </>
  );
}

export function Counter(props: DeviceProps): ReactNode {
  const t = useStrings(inStoreStrings);
  const language = useLanguage();
  const counter = useCounter(props.api, props.device);
  if (counter.line) return <Floor {...props} counter={counter} line={counter.line} />;
  return (
    <main className="centred">
      <h1>{counter.failure === undefined ? t.connecting : describeError(counter.failure, language)}</h1>
    </main>
  );
}
