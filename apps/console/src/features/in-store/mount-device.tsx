import './in-store.css';
import { type Call, createClient } from '@salon/contract/client';
import { getOwnDevice, type OwnDevice } from '@salon/contract/devices';
import type { DeviceKind } from '@salon/contract/endpoint';
import { getService } from '@salon/contract/service';
import { offeredLanguage } from '@salon/domain/chain/chain';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type ComponentType, type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { followReleases } from '../../data/releases.ts';
import { deviceKindStrings, inStoreStrings } from '../../strings/in-store.ts';
import { setLanguage, useLanguage, useStrings } from '../../strings/language.ts';
import { applyPalette } from '../../ui/apply-palette.ts';
import { ignoreDoubleTaps } from '../../ui/double-taps.ts';
import { ChainContext } from './chain.ts';
import { deviceApi, keptDeviceName, savedKey, saveKey, takeKeyFromLink } from './connection.ts';
import { keepScreenAwake } from './keep-awake.ts';
import { PairingForm } from './PairingForm.tsx';
import { keep, useKeptRead } from './use-kept-read.ts';

export interface DeviceProps {
  api: Call;
  device: OwnDevice;
}

interface PageProps {
  kind: DeviceKind;
  Page: ComponentType<DeviceProps>;
}

const publicApi = createClient({ baseUrl: '' });

function Paired({ kind, Page, api }: PageProps & { api: Call }): ReactNode {
  const t = useStrings(inStoreStrings);
  // Asking again shows the console that the device is alive, and the device that it was revoked.
  const device = useKeptRead(keptDeviceName(kind), () => api(getOwnDevice));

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
  const chain = useKeptRead('chain', () => publicApi(getService));
  const language = useLanguage();
  const offered = chain ? offeredLanguage(chain.languages, language) : language;
  const [key, setKey] = useState(savedKey(kind));
  const [refused, setRefused] = useState(false);
  const api = useMemo(() => {
    function forget(): void {
      keep(keptDeviceName(kind), undefined);
      setRefused(true);
    }
    return key && deviceApi(key, forget);
  }, [key, kind]);

  useLayoutEffect(() => applyPalette(chain?.accent, kind === 'board'), [chain?.accent, kind]);
  useLayoutEffect(() => {
    if (offered !== language) setLanguage(offered);
  }, [offered, language]);
  useEffect(() => {
    document.title = title;
  }, [title]);

  function pair(typed: string): void {
    saveKey(kind, typed);
    setKey(typed);
    setRefused(false);
  }

  return (
    <ChainContext value={chain}>
      {api && !refused ? (
        <Paired kind={kind} Page={Page} api={api} />
      ) : (
        <PairingForm refused={refused} onKey={pair} />
      )}
    </ChainContext>
  );
}

/** Starts one of the store's tablet pages. They leave out the console's component kit, and so load quickly. */
export function mountDevice(kind: DeviceKind, Page: PageProps['Page']): void {
  takeKeyFromLink(kind);
  addEventListener('hashchange', () => location.reload());
  ignoreDoubleTaps();
  keepScreenAwake();
  followReleases({
    idleMs: 30 * SECOND_MS,
    isBusy: () => document.querySelector('[data-busy="true"]') !== null,
  });
  createRoot(document.getElementById('root') as HTMLElement).render(<DevicePage kind={kind} Page={Page} />);
}
