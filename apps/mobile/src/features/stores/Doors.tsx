import type { Store } from '@salon/contract/stores';
import { admissionEndsAt, openStateAt } from '@salon/domain/stores/opening-hours';
import { DAY_MS } from '@salon/domain/time/duration';
import { readClock } from '@salon/domain/time/zone-clock';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { Badge } from '../../ui/Chip';
import { Inline } from '../../ui/layout';
import { timeAt } from './store-words';

/** Until when a store is open and admits people, or when it opens. */
export function Doors({ store, nowMs }: { store: Store; nowMs: number }): ReactNode {
  const t = useStrings(storeStrings);
  const formats = useFormats();
  const doors = openStateAt(store, nowMs);
  if (doors.state === 'unlisted') return null;
  if (doors.state === 'open') {
    const { closesAtMs } = doors;
    if (closesAtMs === null || closesAtMs - nowMs >= DAY_MS) return <Badge color="good" label={t.open} />;
    const lastAtMs = admissionEndsAt(store, nowMs) ?? closesAtMs;
    return (
      <Inline gap="xs" wrap>
        <Badge color="good" label={t.openUntil(timeAt(store, closesAtMs))} />
        {lastAtMs < closesAtMs && (
          <Badge
            color={nowMs < lastAtMs ? 'inkSoft' : 'warn'}
            label={t.lastAdmission(timeAt(store, lastAtMs))}
          />
        )}
      </Inline>
    );
  }
  if (doors.opensAtMs === null) return null;
  const day = formats.day(readClock(store.clock, doors.opensAtMs).date);
  return <Badge label={t.opens(day, timeAt(store, doors.opensAtMs))} />;
}
