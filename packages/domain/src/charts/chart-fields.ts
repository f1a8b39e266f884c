import * as v from 'valibot';
import { countCharacters, firstCharacters, MAX_UNITS_PER_CHARACTER } from '../text/characters.ts';

/** The version of every chart, draft and family member that a device stores or exports. */
export const CHART_FORMAT_VERSION = 1;

const YEAR_9999_MS = 253_370_764_800_000;

export const RecordId = v.pipe(v.string(), v.uuid());

export const InstantMs = v.pipe(v.number(), v.minValue(0), v.maxValue(YEAR_9999_MS));

export function storedText(maxCharacters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxCharacters * MAX_UNITS_PER_CHARACTER),
    v.check((text) => text.length <= maxCharacters || countCharacters(text) <= maxCharacters),
  );
}

/** Cuts typed or pasted text to what `storedText` takes. */
export function fitText(text: string, maxCharacters: number): string {
  return firstCharacters(text.slice(0, maxCharacters * MAX_UNITS_PER_CHARACTER), maxCharacters);
}

/** The same for an edit of `before`: what does not fit comes off what was added, wherever that is. */
export function fitEdit(before: string, after: string, maxCharacters: number): string {
  if (fitText(after, maxCharacters) === after) return after;
  let start = 0;
  for (const letter of before) {
    if (!after.startsWith(letter, start)) break;
    start += letter.length;
  }
  let end = '';
  for (const letter of [...before.slice(start)].reverse()) {
    if (!after.endsWith(letter + end) || start + end.length + letter.length > after.length) break;
    end = letter + end;
  }
  const room = Math.max(0, maxCharacters - countCharacters(end));
  return fitText(fitText(after.slice(0, after.length - end.length), room) + end, maxCharacters);
}
