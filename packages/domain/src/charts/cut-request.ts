import * as v from 'valibot';
import { CARD_LANGUAGES } from './card-languages.ts';
import { storedText } from './chart-fields.ts';

export const NOTE_CHARACTERS = 200;
export const ZONES = ['fringe', 'sides', 'top', 'back'] as const;
export const COMFORTS = ['warnClippers', 'sensitiveSkin', 'noProducts', 'quiet'] as const;

/** Left and right are the customer's own. */
export const DETAILS = {
  ears: ['earsOut', 'earsHalf', 'earsCovered'],
  neckline: ['napeNatural', 'napeSquare', 'napeTapered'],
  sideburns: ['burnsShort', 'burnsNatural', 'burnsLong'],
  thinning: ['thinNone', 'thinLittle', 'thinLots'],
  parting: ['partLeft', 'partCentre', 'partRight'],
  tools: ['clippersOk', 'scissorsOnly'],
} as const;

export type Zone = (typeof ZONES)[number];
export type Comfort = (typeof COMFORTS)[number];
export type DetailKind = keyof typeof DETAILS;
export type Detail = (typeof DETAILS)[DetailKind][number];
export type Band = 0 | 1 | 2 | 3 | 4;

export const DETAIL_KINDS = Object.keys(DETAILS) as DetailKind[];

const Level = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));

const AmountSchema = v.variant('kind', [
  v.object({ kind: v.literal('keep') }),
  v.object({
    kind: v.picklist(['take', 'leave']),
    mm: v.pipe(v.number(), v.minValue(0.5), v.maxValue(500), v.multipleOf(0.5)),
  }),
]);

export type Amount = v.InferOutput<typeof AmountSchema>;

export function perZone<T>(schema: v.GenericSchema<T>): v.GenericSchema<Partial<Record<Zone, T>>> {
  const optional = v.optional(schema);
  return v.object({ fringe: optional, sides: optional, top: optional, back: optional });
}

/** All that a stylist is told, photos aside. */
export const CutRequestSchema = v.object({
  dial: Level,
  fringe: Level,
  sides: Level,
  top: Level,
  back: Level,
  amounts: perZone(AmountSchema),
  versusLastTime: perZone(v.picklist(['longer', 'shorter'])),
  details: v.partial(
    v.object({
      ears: v.picklist(DETAILS.ears),
      neckline: v.picklist(DETAILS.neckline),
      sideburns: v.picklist(DETAILS.sideburns),
      thinning: v.picklist(DETAILS.thinning),
      parting: v.picklist(DETAILS.parting),
      tools: v.picklist(DETAILS.tools),
    }),
  ),
  comforts: v.pipe(v.array(v.picklist(COMFORTS)), v.maxLength(COMFORTS.length)),
  note: storedText(NOTE_CHARACTERS),
  stylistLanguage: v.picklist(CARD_LANGUAGES),
});

export type CutRequest = v.InferOutput<typeof CutRequestSchema>;

export const BAND_WIDTH = 20;

/** Which of the five named bands a dial or slider position reads as. */
export function bandOf(level: number): Band {
  return Math.min(4, Math.floor(level / BAND_WIDTH)) as Band;
}

export function isKept(request: Pick<CutRequest, 'amounts'>, zone: Zone): boolean {
  return request.amounts[zone]?.kind === 'keep';
}
