import { isDeepStrictEqual } from 'node:util';
import type { FieldChange } from '@salon/contract/audit';

function isRecordOrNull(value: unknown): value is Record<string, unknown> | null {
  return typeof value === 'object' && !Array.isArray(value);
}

/** Each value that differs, by its path. A list counts as one value, and a missing value as null. */
export function changesBetween(before: unknown, after: unknown, path: string[] = []): FieldChange[] {
  const [from, to] = [before ?? null, after ?? null];
  if (isDeepStrictEqual(from, to)) return [];
  if (!isRecordOrNull(from) || !isRecordOrNull(to)) return [{ field: path.join('.'), from, to }];
  return Object.keys({ ...from, ...to }).flatMap((key) =>
    changesBetween(from?.[key], to?.[key], [...path, key]),
  );
}
