import * as v from 'valibot';
import type { CardLanguage } from './card-languages.ts';
import { InstantMs, RecordId, storedText } from './chart-fields.ts';
import { CutRequestSchema, perZone } from './cut-request.ts';

export const TITLE_CHARACTERS = 60;
export const PHOTO_VIEWS = ['front', 'side', 'back'] as const;
export const PHOTO_MARKS = ['likeThis', 'lastTime', 'now'] as const;
export const VERDICTS = ['tooShort', 'right', 'tooLong'] as const;

export type PhotoView = (typeof PHOTO_VIEWS)[number];
export type PhotoMark = (typeof PHOTO_MARKS)[number];

const PhotoSchema = v.object({
  /** A name inside the app's own storage, whose path changes when a phone updates the app. */
  file: v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}\.jpg$/)),
  source: v.picklist(['camera', 'model', 'library']),
  modelId: v.optional(RecordId),
  mark: v.picklist(PHOTO_MARKS),
});

const PhotosSchema = v.partial(v.object({ front: PhotoSchema, side: PhotoSchema, back: PhotoSchema }));

const CutResultSchema = v.object({
  cutAtMs: InstantMs,
  verdicts: perZone(v.picklist(VERDICTS)),
  photos: PhotosSchema,
  updatedAtMs: InstantMs,
});

export const ChartSchema = v.object({
  ...CutRequestSchema.entries,
  id: RecordId,
  /** A family member, or null for the phone's owner. */
  personId: v.nullable(RecordId),
  title: storedText(TITLE_CHARACTERS),
  photos: PhotosSchema,
  /** When the cut was had that "Use again" made this chart from. */
  previousCutAtMs: v.nullable(InstantMs),
  result: v.nullable(CutResultSchema),
  createdAtMs: InstantMs,
  updatedAtMs: InstantMs,
});

export type Photo = v.InferOutput<typeof PhotoSchema>;
export type Photos = v.InferOutput<typeof PhotosSchema>;
export type CutResult = v.InferOutput<typeof CutResultSchema>;
export type Chart = v.InferOutput<typeof ChartSchema>;

const STARTING_LEVEL = 30;

export function blankChart(
  id: string,
  personId: string | null,
  stylistLanguage: CardLanguage,
  nowMs: number,
): Chart {
  return {
    id,
    personId,
    title: '',
    dial: STARTING_LEVEL,
    fringe: STARTING_LEVEL,
    sides: STARTING_LEVEL,
    top: STARTING_LEVEL,
    back: STARTING_LEVEL,
    amounts: {},
    versusLastTime: {},
    details: {},
    comforts: [],
    note: '',
    stylistLanguage,
    photos: {},
    previousCutAtMs: null,
    result: null,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
  };
}

export function listPhotos(photos: Photos): (Photo & { view: PhotoView })[] {
  return PHOTO_VIEWS.flatMap((view) => (photos[view] ? [{ ...photos[view], view }] : []));
}

export function photoFiles(chart: Chart): string[] {
  return [...listPhotos(chart.photos), ...listPhotos(chart.result?.photos ?? {})].map(({ file }) => file);
}

/** Each photo has a small copy for lists. */
export function thumbnailOf(file: string): string {
  return file.replace(/\.jpg$/, '-small.jpg');
}
