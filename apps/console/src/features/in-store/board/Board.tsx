import type { ReactNode } from 'react';
import { inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { useLine } from '../use-line.ts';
import { Wait } from '../Wait.tsx';
import { Numbers } from './Numbers.tsx';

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
          <Numbers
            title={t.nowCalling}
            numbers={called}
            share={cutting.length > 0 ? 0.55 : 1}
            look="calling"
          />
        )}
        {(cutting.length > 0 || called.length === 0) && (
          <Numbers title={t.nowServing} numbers={cutting} share={called.length > 0 ? 0.3 : 1} />
        )}
      </div>
      <div>
        <Numbers title={t.next} numbers={next} share={held.length > 0 ? 0.65 : 1} />
        {held.length > 0 && <Numbers title={t.onHold} numbers={numbersOf(held)} share={0.2} look="held" />}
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
