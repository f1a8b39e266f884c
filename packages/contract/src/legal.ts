import { LEGAL_PAGES } from '@salon/domain/chain/legal-pages';
import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, text } from './fields.ts';

export const LEGAL_TEXT_CHARACTERS = 30_000;

const LegalParams = v.object({ page: v.picklist(LEGAL_PAGES), language: v.picklist(LANGUAGES) });

const LegalText = v.object({
  ...LegalParams.entries,
  /** Plain text. A line that starts with `# ` is a heading, and one that starts with `- ` an item of a list. */
  text: v.string(),
  /** Null while the page shows the draft that is made from the installation's settings. */
  reviewedAt: v.nullable(Instant),
});
export type LegalText = v.InferOutput<typeof LegalText>;

export const listLegalTexts = endpoint({
  method: 'GET',
  path: '/operator/legal',
  summary: "The texts at /legal/privacy, /terms, /draw-rules and /support, in each of the chain's languages",
  access: 'admin',
  reply: v.object({ texts: v.array(LegalText) }),
});

export const publishLegalText = endpoint({
  method: 'PUT',
  path: '/operator/legal/:page/:language',
  summary: "Publish the chain's own text in place of the draft",
  access: 'admin',
  params: LegalParams,
  body: v.object({ text: text(LEGAL_TEXT_CHARACTERS, 1) }),
});

export const resetLegalText = endpoint({
  method: 'DELETE',
  path: '/operator/legal/:page/:language',
  summary: 'Go back to the draft',
  access: 'admin',
  params: LegalParams,
});
