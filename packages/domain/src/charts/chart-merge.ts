import * as v from 'valibot';
import { type Chart, ChartSchema, type CutResult } from './chart.ts';
import { type FamilyMember, isSameName } from './family.ts';

export interface Records {
  charts: Chart[];
  family: FamilyMember[];
}

function earlierFirst<T extends { updatedAtMs: number }>(own: T, other: T): [T, T] {
  return other.updatedAtMs > own.updatedAtMs ? [own, other] : [other, own];
}

function mergeResults(own: CutResult | null, other: CutResult | null): CutResult | null {
  if (!own || !other) return own ?? other;
  const [earlier, later] = earlierFirst(own, other);
  return {
    ...later,
    verdicts: { ...earlier.verdicts, ...later.verdicts },
    photos: { ...earlier.photos, ...later.photos },
  };
}

/** One chart from two devices: the later request, with the feedback and result photos of both. */
export function mergeCharts(own: Chart, other: Chart): Chart {
  const [, later] = earlierFirst(own, other);
  return { ...later, result: mergeResults(own.result, other.result) };
}

/** The records that an import adds or changes. Someone who was entered on both devices is known by their name. */
export function importChanges(own: Records, imported: Records): Records {
  const ownPerson = ({ id, name }: FamilyMember): FamilyMember | undefined =>
    own.family.find((member) => member.id === id) ??
    own.family.find(
      (member) => isSameName(member.name, name) && !imported.family.some((other) => other.id === member.id),
    );
  const ownIds = new Map(imported.family.map((member) => [member.id, ownPerson(member)?.id]));
  const ownCharts = new Map(own.charts.map((chart) => [chart.id, chart]));
  // Parsing puts the keys in one order.
  const asText = (chart: Chart): string => JSON.stringify(v.parse(ChartSchema, chart));
  return {
    charts: imported.charts.flatMap((theirs) => {
      const chart = { ...theirs, personId: ownIds.get(theirs.personId ?? '') ?? theirs.personId };
      const known = ownCharts.get(chart.id);
      const merged = known ? mergeCharts(known, chart) : chart;
      return known && asText(merged) === asText(known) ? [] : [merged];
    }),
    family: imported.family.flatMap((member) => {
      const known = ownPerson(member);
      if (!known) return [member];
      const [, later] = earlierFirst(known, member);
      const lastCutAtMs =
        (member.lastCutAtMs ?? -1) > (known.lastCutAtMs ?? -1) ? member.lastCutAtMs : known.lastCutAtMs;
      return later === known && lastCutAtMs === known.lastCutAtMs
        ? []
        : [{ ...later, id: known.id, lastCutAtMs }];
    }),
  };
}
