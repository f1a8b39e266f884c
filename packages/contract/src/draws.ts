import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, Month, text, translations, wholeNumber } from './fields.ts';

export const MAX_PRIZE_KINDS = 50;
const MAX_PRIZE_COUNT = 1_000_000;
/** How long a client waits for a draw, which reads every entry of its month. */
export const DRAW_TIMEOUT_MS = 120_000;

const MonthParams = v.object({ month: Month });

export const PRIZE_CHARACTERS = 200;
export const DETAILS_CHARACTERS = 2_000;

export const Prize = v.object({
  name: text(PRIZE_CHARACTERS, 1),
  nameTranslations: v.optional(translations(PRIZE_CHARACTERS)),
  count: wholeNumber(1, MAX_PRIZE_COUNT),
});

export const DrawTerms = v.object({
  details: text(DETAILS_CHARACTERS),
  detailsTranslations: v.optional(translations(DETAILS_CHARACTERS)),
  prizes: v.pipe(v.array(Prize), v.maxLength(MAX_PRIZE_KINDS)),
});
export type DrawTerms = v.InferOutput<typeof DrawTerms>;

export const DrawSummary = v.object({
  month: Month,
  /** `due` is a month that is over and not yet drawn. */
  status: v.picklist(['upcoming', 'open', 'due', 'drawn']),
  ...DrawTerms.entries,
  /** The month that these details and prizes were set for; null when none were. */
  termsFrom: v.nullable(Month),
  entries: v.number(),
  /** Entries that rest only on tickets that no counter or ticket machine issued. */
  unissuedEntries: v.number(),
  result: v.nullable(
    v.object({ drawnAt: Instant, seed: v.string(), winners: v.number(), redeemed: v.number() }),
  ),
});
export type DrawSummary = v.InferOutput<typeof DrawSummary>;

export const getCurrentDraw = endpoint({
  method: 'GET',
  path: '/draw',
  summary:
    "This month's draw details and prizes. With no prizes there is no draw to tell of, and both are empty",
  access: 'public',
  reply: v.object({ month: Month, ...DrawTerms.entries }),
});

export const listDraws = endpoint({
  method: 'GET',
  path: '/operator/draws',
  summary: 'Next month, this month and each other with entries or prizes, newest first',
  access: 'admin',
  reply: v.object({ draws: v.array(DrawSummary) }),
});

export const setDrawTerms = endpoint({
  method: 'PUT',
  path: '/operator/draws/:month',
  summary:
    "Set a month's details and prizes. A month that is already drawn keeps its own, so only later months change; with `ifDrawn=refuse` it gets 409",
  access: 'admin',
  params: MonthParams,
  query: v.object({ ifDrawn: v.optional(v.picklist(['later-months', 'refuse']), 'later-months') }),
  idempotent: true,
  body: DrawTerms,
  reply: v.object({ month: Month, ...DrawTerms.entries }),
});

export const runDraw = endpoint({
  method: 'POST',
  path: '/operator/draws/:month/run',
  summary: 'Hold the draw of a month that is over. A repeat changes nothing',
  access: 'admin',
  params: MonthParams,
  reply: v.object({ month: Month, drawnAt: Instant, entries: v.number(), winners: v.number() }),
});

export const recomputeDraw = endpoint({
  method: 'POST',
  path: '/operator/draws/:month/recompute',
  summary:
    "Work a past draw's winners out again from its seed, prizes and entries, and compare. Changes nothing",
  access: 'admin',
  params: MonthParams,
  reply: v.object({
    matches: v.boolean(),
    entries: v.number(),
    winners: v.number(),
    differences: v.number(),
  }),
});
