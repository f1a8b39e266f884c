import { iso } from '@salon/domain/time/dates';
import { changeSettings, settings } from '../../data/settings';
import { deviceCalendar } from '../../device/local-calendar';
import { family, updateFamilyMember } from '../family/family';

/** A chart's cut, once thought to be at `wasMs`, is at `atMs`. A later cut of that person's stays their last. */
export async function noteCutDay(personId: string | null, wasMs: number, atMs: number): Promise<void> {
  const dayOf = deviceCalendar.dateAt;
  const moves = (lastMs: number | null): boolean =>
    lastMs === null || (dayOf(lastMs) !== dayOf(atMs) && (atMs > lastMs || dayOf(lastMs) === dayOf(wasMs)));
  if (personId === null) {
    const { lastCutAt } = settings.get();
    if (moves(lastCutAt === null ? null : Date.parse(lastCutAt)))
      await changeSettings({ lastCutAt: iso(atMs) });
  } else if (moves(family.find(personId)?.lastCutAtMs ?? null))
    await updateFamilyMember(personId, () => ({ lastCutAtMs: atMs }));
}
