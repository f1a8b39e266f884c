import './in-store.css';
import type { Call } from '@salon/contract/client';
import { getOwnDevice, type OwnDevice } from '@salon/contract/devices';
import type { DeviceKind } from '@salon/contract/endpoint';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { type ComponentType, type ReactNode, useEffect, useMemo, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { followReleases } from '../../data/releases.ts';
import { deviceKindStrings, inStoreStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';
import { deviceApi, savedKey, saveKey, takeKeyFromLink } from './connection.ts';
import { LanguageButton } from './LanguageButton.tsx';
import { applyPalette, ignoreDoubleTaps, keepScreenAwake } from './tablet.ts';

export interface DeviceProps {
  api: Call;
  device: OwnDevice;
}

interface PageProps {
  kind: DeviceKind;
  Page: ComponentType<DeviceProps>;
}

function PairingForm({ refused, onKey }: { refused: boolean; onKey: (key: string) => void }): ReactNode {
  const t = useStrings(inStoreStrings);
  return (
    <main className="centred">
      <form className="slip stack" action={(form) => onKey(String(form.get('key')).trim())}>
        <h1>{t.notPaired}</h1>
        <p>{t.pairAdvice}</p>
        <label className="stack tight">
          {t.deviceKey}
          <input name="key" required pattern="\s*[!-~]+\s*" autoComplete="off" autoCapitalize="off" />
        </label>
        {refused && (
          <p role="alert" className="danger">
            {t.keyRefused}
          </p>
        )}
        <button type="submit" className="primary">
          {t.pair}
        </button>
        <LanguageButton />
      </form>
    </main>
  );
}

function Paired({ kind, Page, api }: PageProps & { api: Call }): ReactNode {
  const t = useStrings(inStoreStrings);
  const [device, setDevice] = useState<OwnDevice>();
  const known = device !== undefined;

  // Asking again shows the console that the device is alive, and the device that it was revoked.
  useEffect(() => {
    const ask = (): void => void api(getOwnDevice).then(setDevice, () => {});
    if (!known) ask();
    const timer = setInterval(ask, known ? MINUTE_MS : 3 * SECOND_MS);
    return () => clearInterval(timer);
  }, [api, known]);

  useEffect(() => {
    const key = savedKey(kind);
    if (!device || device.kind === kind || !key) return;
    // The key was typed into the page of another job.
    saveKey(kind, '');
    location.replace(`../${device.kind}/#${key}`);
  }, [device, kind]);

  if (device?.kind === kind) return <Page api={api} device={device} />;
  return (
    <main className="centred">
      <h1>{t.connecting}</h1>
    </main>
  );
}

function DevicePage({ kind, Page }: PageProps): ReactNode {
  const title = useStrings(deviceKindStrings)[kind];
  const [key, setKey] = useState(savedKey(kind));
  const [refused, setRefused] = useState(false);
  const api = useMemo(() => key && deviceApi(key, () => setRefused(true)), [key]);

  useEffect(() => {
    document.title = title;
  }, [title]);

  function pair(typed: string): void {
    saveKey(kind, typed);
    setKey(typed);
    setRefused(false);
  }

  if (!api || refused) return <PairingForm refused={refused} onKey={pair} />;
  return <Paired kind={kind} Page={Page} api={api} />;
}

/** Starts one of the store's tablet pages. They leave out the console's component kit, and so load quickly. */
export function mountDevice(kind: DeviceKind, Page: PageProps['Page']): void {
  takeKeyFromLink(kind);
  addEventListener('hashchange', () => location.reload());
  applyPalette(kind === 'board');
  ignoreDoubleTaps();
  keepScreenAwake();
  followReleases({ idleMs: 30 * SECOND_MS, isBusy: () => false });
  createRoot(document.getElementById('root') as HTMLElement).render(<DevicePage kind={kind} Page={Page} />);
}
