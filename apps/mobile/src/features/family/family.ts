import { type FamilyMember, FamilyMemberSchema } from '@salon/domain/charts/family';
import { chartStore } from '../../data/chart-store';
import { serverNow } from '../../data/clock';
import { recordTable, useTable } from '../../data/record-table';

export const family = recordTable(chartStore, 'family', FamilyMemberSchema, (a, b) =>
  a.name.localeCompare(b.name),
);

/** By name. Nothing of a member but the age band may go into a request. */
export function useFamily(): FamilyMember[] {
  return useTable(family).records;
}

export function useFamilyLoaded(): boolean {
  return useTable(family).loaded;
}

export function addFamilyMember(member: Omit<FamilyMember, 'updatedAtMs'>): Promise<void> {
  return chartStore.change((store) => family.put(store, { ...member, updatedAtMs: serverNow() }));
}

/** `change` receives the member as stored now. A member who has been removed stays removed. */
export function updateFamilyMember(
  id: string,
  change: (member: FamilyMember) => Partial<FamilyMember>,
): Promise<void> {
  return chartStore.change((store) => {
    const member = family.find(id);
    if (member) family.put(store, { ...member, ...change(member), updatedAtMs: serverNow() });
  });
}

/** The last cut only moves forward. */
export function recordFamilyCut(id: string, atMs: number): Promise<void> {
  return updateFamilyMember(id, ({ lastCutAtMs }) => ({ lastCutAtMs: Math.max(atMs, lastCutAtMs ?? 0) }));
}

/** Their charts are then listed under "Others". */
export function removeFamilyMember(id: string): Promise<void> {
  return chartStore.change((store) => family.remove(store, id));
}
