import type { Chain } from '@salon/contract/chain';
import { Refusal } from '@salon/contract/errors';
import type { LegalText } from '@salon/contract/legal';
import { offeredLanguage } from '@salon/domain/chain/chain';
import { LEGAL_PAGES, LEGAL_TITLES, legalPath } from '@salon/domain/chain/legal-pages';
import { LANGUAGE_OPTIONS } from '@salon/domain/people/profile';
import { translated } from '@salon/domain/text/translations';
import { createFormats } from '@salon/frontend/formats';
import { type Colors, paletteFor } from '@salon/frontend/palette';
import { defineStrings, stringsIn } from '@salon/frontend/strings';
import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { Deps } from '../../../runtime/deps.ts';
import { currentChain, untilChainChanges } from '../read-chain.ts';
import { allLegalTexts } from './texts.ts';

type Html = ReturnType<typeof html>;

const HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-cache',
  vary: 'accept-language',
};

const strings = defineStrings({
  draft: {
    en: (name: string) => `Draft: ${name} has not yet reviewed this text.`,
    ja: (name: string) => `下書き：この文面は${name}による確認がまだ済んでいません。`,
  },
  updated: { en: (date: string) => `Updated ${date}`, ja: (date: string) => `${date}更新` },
  contact: { en: 'Contact', ja: '連絡先' },
});

function variables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

function style(accent: string): string {
  const { light, dark } = paletteFor(accent);
  return `:root{color-scheme:light dark;${variables(light)}}
@media(prefers-color-scheme:dark){:root{${variables(dark)}}}
body{max-width:40rem;margin:auto;padding:16px;background:var(--ground);color:var(--ink);font:1rem/1.6 system-ui,sans-serif;overflow-wrap:anywhere}
main{padding:16px;border:1px solid var(--rule);border-radius:4px;background:var(--paper)}
h1{margin:0;font-size:1.75rem;line-height:1.2}h2{margin-top:24px;padding-top:16px;border-top:1px dashed var(--edge);font-size:1.0625rem}
header,nav{display:flex;flex-wrap:wrap;align-items:center;gap:0 16px}header{justify-content:space-between;padding-bottom:8px}
a{display:inline-flex;align-items:center;gap:8px;min-height:44px;color:var(--accent)}
.name{color:var(--ink);font-weight:800;text-decoration:none}img{max-width:120px;max-height:36px;border-radius:4px;background:#fff}
ul{padding-left:20px}li{margin-bottom:4px}.draft{color:var(--warn);font-weight:600}.date{color:var(--inkSoft)}`;
}

/** Each line is a heading, a paragraph or an item, and a run of items is one list. */
function blocks(text: string): Html[] {
  const runs = text.match(/(?:^- .*\r?\n?)+|^.+/gm) ?? [];
  return runs.map((run) => {
    if (run.startsWith('# ')) return html`<h2>${run.slice(2)}</h2>`;
    if (!run.startsWith('- ')) return html`<p>${run}</p>`;
    return html`<ul>${run.match(/.+/g)?.map((item) => html`<li>${item.slice(2)}</li>`)}</ul>`;
  });
}

function contact({ company, supportEmail, supportPhone }: Chain, title: string): Html | null {
  if (!supportEmail && !supportPhone) return null;
  return html`<h2>${title}</h2><p>${company}</p><nav aria-label="${title}">
${supportEmail && html`<a href="mailto:${encodeURI(supportEmail)}">${supportEmail}</a>`}
${supportPhone && html`<a href="tel:${supportPhone.normalize('NFKC').replace(/[^\d+]/g, '')}">${supportPhone}</a>`}</nav>`;
}

function render(chain: Chain, { page, language, text, reviewedAt }: LegalText, timeZone: string): Html {
  const t = stringsIn(strings, language);
  const name = translated(chain.name, chain.nameTranslations, language);
  const title = LEGAL_TITLES[page][language];
  const others = LANGUAGE_OPTIONS.filter(
    ({ value }) => value !== language && chain.languages.includes(value),
  );
  const state = reviewedAt
    ? html`<p class="date">${t.updated(createFormats(language, timeZone).date(reviewedAt))}</p>`
    : html`<p class="draft">${t.draft(name)}</p>`;
  return html`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title} · ${name}</title>
<link rel="icon" href="/api/v1/chain/icons/icon-192.png"><style>${raw(style(chain.accent))}</style></head><body>
<header><a class="name" href="/">${chain.logoUrl && html`<img src="${chain.logoUrl}" alt="">`}${name}</a>
${others.map(({ value, label }) => html`<a lang="${value}" href="${legalPath(page, value)}">${label}</a>`)}</header>
<main><h1>${title}</h1>${state}${blocks(text)}${contact(chain, t.contact)}</main>
<nav>${LEGAL_PAGES.filter((other) => other !== page).map(
    (other) => html`<a href="${legalPath(other, language)}">${LEGAL_TITLES[other][language]}</a>`,
  )}</nav></body></html>`;
}

const currentTexts = untilChainChanges<Deps, void, LegalText[]>(allLegalTexts);

export async function sendLegalPage(deps: Deps, c: Context): Promise<Response> {
  const chain = await currentChain(deps);
  // Browsers list their languages in order of preference.
  const wishes = `${c.req.query('lang')},${c.req.header('accept-language')}`.split(',');
  const language = offeredLanguage(
    chain.languages,
    wishes
      .map((tag) => tag.trim().split(/[-;]/)[0])
      .find((tag) => chain.languages.some((own) => own === tag)),
  );
  const text = (await currentTexts(deps)).find(
    (each) => each.page === c.req.param('page') && each.language === language,
  );
  if (!text) throw new Refusal('not_found', 'There is no such page');
  return c.html(render(chain, text, deps.config.timeZone), 200, HEADERS);
}
