import type { ReactNode } from 'react';
import { inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { useLine } from '../use-line.ts';
import { Wait } from '../Wait.tsx';

/** More would be too small to read across a room. */
const NUMBERS_SHOWN = 9;

/** A panel is two medium three-digit numbers wide, or three small ones. */
function sizeOf(count: number, rows: number): string {
  if (count === 1) return 'large';
  return count <= 2 * rows ? 'medium' : 'small';
}

function Numbers({ title, numbers, look }: { title: string; numbers: number[]; look: string }): ReactNode {
  const hidden = numbers.length > NUMBERS_SHOWN ? numbers.length - NUMBERS_SHOWN + 1 : 0;
  return (
    <section aria-label={title} className={look}>
      <h2>{title}</h2>
      <ol>
        {numbers.slice(0, numbers.length - hidden).map((number) => (
          <li key={number}>{number}</li>
        ))}
        {hidden > 0 && <li className="more">+{hidden}</li>}
      </ol>
    </section>
  );
}

export function Board({ api, device }: DeviceProps): ReactNode {
  const t = useStrings(inStoreStrings);
  const { line, lost } = useLine(api, device.storeCode);
  const { waiting = [], held = [], cutting = [] } = line ?? {};
  const numbersOf = (entries: { number: number }[]): number[] => entries.map(({ number }) => number);
  const called = numbersOf(waiting.filter((entry) => entry.called));
  const next = numbersOf(waiting.filter((entry) => !entry.called));
  return (
    <main className="board">
      <header>
        <h1>{device.storeName}</h1>
        <p role="status">{lost ? t.offline : line?.paused && t.paused}</p>
        <LanguageButton />
      </header>
      <div aria-live="polite">
        {called.length > 0 && (
          <Numbers title={t.nowCalling} numbers={called} look={`calling ${sizeOf(called.length, 1)}`} />
        )}
        {(cutting.length > 0 || called.length === 0) && (
          <Numbers
            title={t.nowServing}
            numbers={cutting}
            look={called.length > 0 ? 'small' : sizeOf(cutting.length, 2)}
          />
        )}
      </div>
      <div>
        <Numbers title={t.next} numbers={next} look={sizeOf(next.length, 2)} />
        {held.length > 0 && <Numbers title={t.onHold} numbers={numbersOf(held)} look="held" />}
      </div>
      <footer>
        {line && <span>{t.waitingCount(waiting.length + held.length)}</span>}
        {line?.wait && !lost && (
          <span>
            <Wait wait={line.wait} />
          </span>
        )}
      </footer>
    </main>
  );
}
