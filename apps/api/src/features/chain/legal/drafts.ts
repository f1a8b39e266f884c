import type { Chain } from '@salon/contract/chain';
import type { LegalPage } from '@salon/domain/chain/legal-pages';
import type { Language } from '@salon/domain/people/profile';
import { translated } from '@salon/domain/text/translations';
import type { Deps } from '../../../runtime/deps.ts';
import { mapStyleOf } from '../map-style.ts';
import type { Drafts } from './draft-facts.ts';
import { englishDrafts } from './drafts-en.ts';
import { japaneseDrafts } from './drafts-ja.ts';

const DRAFTS: Record<Language, Drafts> = { en: englishDrafts, ja: japaneseDrafts };

/** It names only the outside services that this installation uses. */
export function draftOf(
  page: LegalPage,
  language: Language,
  chain: Chain,
  { config, adapters }: Deps,
): string {
  const name = translated(chain.name, chain.nameTranslations, language);
  const mapStyle = mapStyleOf(config, chain);
  const bucket = adapters.media.bucket;
  const lines = DRAFTS[language][page]({
    name,
    company: chain.company || name,
    timeZone: config.timeZone,
    phonePush: adapters.push !== null,
    stationSearch: adapters.geocoder !== null,
    mapHost: mapStyle && new URL(mapStyle).host,
    pictureHost: bucket && new URL(bucket.origin).host,
  });
  return lines.filter(Boolean).join('\n').replaceAll('\n# ', '\n\n# ');
}
