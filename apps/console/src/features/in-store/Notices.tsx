import type { Call } from '@salon/contract/client';
import { getNotices } from '@salon/contract/notices';
import { noticesFor } from '@salon/domain/chain/notices';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { SECOND_MS } from '@salon/domain/time/duration';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock.ts';
import { operatorText } from '../../strings/phrases.ts';
import { useKeptRead } from './use-kept-read.ts';

const TURN_MS = 10 * SECOND_MS;

interface Props {
  api: Call;
  storeCode: string;
  language: CardLanguage;
}

/** The store's notices take turns, so that any number of them leaves room for the line. */
export function Notices({ api, storeCode, language }: Props): ReactNode {
  const nowMs = useNow(TURN_MS);
  const notices = noticesFor(useKeptRead('notices', () => api(getNotices))?.notices ?? [], storeCode, nowMs);
  if (notices.length === 0) return null;
  const turn = Math.floor(nowMs / TURN_MS) % notices.length;
  return (
    <div role="note" className="notices">
      {notices.map(({ id, text, textTranslations }, index) => (
        <p key={id} style={{ visibility: index === turn ? 'visible' : 'hidden' }}>
          {operatorText(text, textTranslations, language)}
        </p>
      ))}
    </div>
  );
}
