import { standingOf } from '@salon/domain/line/standing';
import { House, Volume2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { boardStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { KIOSK_PHRASES } from '../../../strings/kiosk-phrases.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { LINE_PHRASES, sayIn, timeText, waitText } from '../../../strings/phrases.ts';
import { whyClosed } from '../closed-text.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { Notices } from '../Notices.tsx';
import { StoreHeading } from '../StoreHeading.tsx';
import { useLine } from '../use-line.ts';
import { Numbers } from './Numbers.tsx';
import { useSoundAllowed } from './sound.ts';
import { useAnnouncements } from './use-announcements.ts';

export function Board({ api, device }: DeviceProps): ReactNode {
  const t = useStrings(boardStrings);
  const shared = useStrings(inStoreStrings);
  const language = useLanguage();
  const say = sayIn({ ...LINE_PHRASES, ...KIOSK_PHRASES }, language);
  const { line, lost } = useLine(api, device);
  const soundAllowed = useSoundAllowed();
  useAnnouncements(line);

  const { turns = [], waiting = [], held = [] } = line ?? {};
  const called = turns
    .filter(
      (turn) =>
        line &&
        standingOf({ ...turn, day: line.day, ending: null }, line, Date.parse(line.asOf)).is === 'called',
    )
    .toReversed();
  const serving = turns.filter((turn) => !called.includes(turn));
  const next = waiting.filter((entry) => !entry.called);
  const lastAdmission =
    line?.lastAdmissionAt && say('lastAdmission', timeText(line.lastAdmissionAt, language, device.timeZone));
  const closed = whyClosed(line, language, device.timeZone).filter(Boolean).join(' · ');

  return (
    // A reload may cost the board its sound, so a new release waits for an empty line.
    <main className="board" data-busy={soundAllowed && waiting.length > 0}>
      <header>
        <StoreHeading device={device} language={language} />
        <p role="status">{lost ? say('offline') : closed || lastAdmission}</p>
        {!soundAllowed && (
          <button type="button">
            <Volume2 />
            {t.allowSound}
          </button>
        )}
        <LanguageButton />
      </header>
      <div className="panels">
        <div aria-live="polite">
          {called.length > 0 && (
            <Numbers
              title={t.nowCalling}
              entries={called}
              share={serving.length > 0 ? 0.65 : 1}
              look="calling"
            />
          )}
          {(serving.length > 0 || called.length === 0) && (
            <Numbers title={t.nowServing} entries={serving} share={called.length > 0 ? 0.35 : 1} />
          )}
        </div>
        <div>
          <Numbers title={t.next} entries={next} share={held.length > 0 ? 0.7 : 1} />
          {held.length > 0 && <Numbers title={shared.onHold} entries={held} share={0.3} look="held" />}
        </div>
      </div>
      <Notices api={api} storeCode={device.storeCode} language={language} />
      <footer>
        {line && <span>{say('waitingCount', waiting.length + held.length)}</span>}
        {[...turns, ...next].some(({ fromHome }) => fromHome) && (
          <small>
            <House /> {t.fromHome}
          </small>
        )}
        {line?.wait && !lost && !closed && <span>{waitText(line.wait, language)}</span>}
      </footer>
    </main>
  );
}
