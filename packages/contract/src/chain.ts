import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Email, text, translations } from './fields.ts';

export const CHAIN_NAME_CHARACTERS = 40;
export const LOGO_MAX_MEGABYTES = 5;

/** It also goes into the headers of mail. */
const ONE_LINE = /^\P{Cc}*$/u;

const settings = {
  name: v.pipe(text(CHAIN_NAME_CHARACTERS, 1), v.regex(ONE_LINE, 'A name is one line')),
  nameTranslations: v.pipe(
    translations(CHAIN_NAME_CHARACTERS),
    v.check((names) => ONE_LINE.test(Object.values(names).join('')), 'A name is one line'),
  ),
  accent: v.pipe(v.string(), v.toUpperCase(), v.regex(/^#[0-9A-F]{6}$/, 'A colour is written like #C2085E')),
  /** The first is the chain's own: its stylists read it, and so does a customer whose language it lacks. */
  languages: v.pipe(
    v.array(v.picklist(LANGUAGES)),
    v.minLength(1, 'Give at least one language'),
    v.check((languages) => new Set(languages).size === languages.length, 'Give each language once'),
  ),
  /** Who answers for the service in law, for the legal pages. Empty for the chain's name. */
  company: text(200),
  supportEmail: v.nullable(Email),
  supportPhone: text(40),
  /** Whether the web map loads its streets from OpenFreeMap. `MAP_STYLE_URL` comes first. */
  freeMap: v.boolean(),
};

export const ChainSettings = v.object(settings);
export type ChainSettings = v.InferOutput<typeof ChainSettings>;

/** `logoUrl` is a PNG of at most 384 pixels a side, from the server's origin on. It changes with the logo. */
export const Chain = v.object({ ...settings, logoUrl: v.nullable(v.string()) });
export type Chain = v.InferOutput<typeof Chain>;

export const getChain = endpoint({
  method: 'GET',
  path: '/operator/chain',
  summary: "The chain's settings",
  access: 'admin',
  reply: Chain,
});

export const updateChain = endpoint({
  method: 'PATCH',
  path: '/operator/chain',
  summary: "Change any of the chain's settings",
  access: 'admin',
  body: v.partial(ChainSettings),
  reply: Chain,
});

export const uploadLogo = endpoint({
  method: 'PUT',
  path: '/operator/chain/logo',
  summary: "Set the chain's logo from a PNG, JPEG, WebP or AVIF. Only its pixels are kept",
  access: 'admin',
  upload: { maxBytes: LOGO_MAX_MEGABYTES * 1024 * 1024 },
  reply: Chain,
});

export const removeLogo = endpoint({
  method: 'DELETE',
  path: '/operator/chain/logo',
  summary: "Remove the chain's logo",
  access: 'admin',
  reply: Chain,
});

/** `v` only tells one picture from the next, for caches. */
const Versioned = v.object({ v: v.optional(v.string()) });

export const getLogo = endpoint({
  method: 'GET',
  path: '/chain/logo',
  summary: "The chain's logo",
  access: 'public',
  query: Versioned,
  produces: 'image/png',
});

export const ICON_NAMES = [
  'icon-192.png',
  'icon-512.png',
  'maskable-512.png',
  /** With no alpha channel, as the App Store demands. */
  'icon-1024.png',
  /** Android's foreground layer, also fit for a splash screen: transparent, within the safe zone. */
  'adaptive-1024.png',
] as const;
export type IconName = (typeof ICON_NAMES)[number];

export const getIcon = endpoint({
  method: 'GET',
  path: '/chain/icons/:name',
  summary: "The app's icon: the chain's logo, or else a ticket in its accent",
  access: 'public',
  params: v.object({ name: v.picklist(ICON_NAMES) }),
  query: Versioned,
  produces: 'image/png',
});
