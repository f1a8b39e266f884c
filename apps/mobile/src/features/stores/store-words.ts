import type { Store } from '@salon/contract/stores';
import type { WaitDisplay } from '@salon/domain/forecast/live-wait';
import { isNoWait, type WaitRange } from '@salon/domain/line/wait-estimate';
import { distanceMetres, type Position } from '@salon/domain/stores/distance';
import { formatMinuteOfDay, readClock } from '@salon/domain/time/zone-clock';
import type { Face } from '@salon/domain/visits/satisfaction';
import type { Strings } from '@salon/frontend/strings';
import type { storeStrings } from '../../strings/stores';
import type { FaceLevel } from '../../ui/face-shapes';

const FACE_LEVELS: Readonly<Record<Face, FaceLevel>> = { big_smile: 5, smile: 4, neutral: 3, frown: 2 };

export function faceLevel(face: Face | null): FaceLevel | null {
  return face && FACE_LEVELS[face];
}

export function waitText(wait: WaitDisplay, t: Strings<typeof storeStrings>): string {
  if (wait.state !== 'count') return wait.state === 'closed' ? t.closed : t.noCount;
  const count = t.waiting(wait.waiting);
  return wait.fresh ? count : `${count}, ${t.stale}`;
}

export function distanceText(from: Position, to: Position): string {
  const metres = Math.round(distanceMetres(from, to) / 10) * 10;
  return metres < 1_000 ? `${metres} m` : `${(metres / 1_000).toFixed(metres < 10_000 ? 1 : 0)} km`;
}

export function whereText(store: Store, origin: Position | null): string {
  return origin ? `${distanceText(origin, store)} · ${store.address}` : store.address;
}

export function minutesText(range: WaitRange, t: Strings<typeof storeStrings>): string {
  return isNoWait(range) ? t.noWait : t.minutes(range.low, range.high);
}

/** By the store's own clock. */
export function timeAt(store: Store, atMs: number): string {
  return formatMinuteOfDay(readClock(store.clock, atMs).minuteOfDay);
}

/** With no origin in it, the route starts at the device, so the position stays there. */
export function directionsUrl({ lat, lon }: Store): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`;
}
