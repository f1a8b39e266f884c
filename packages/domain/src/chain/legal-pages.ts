import type { Language } from '../people/profile.ts';

export const LEGAL_PAGES = ['privacy', 'terms', 'draw-rules', 'support'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LEGAL_TITLES: Record<LegalPage, Record<Language, string>> = {
  privacy: { en: 'Privacy notice', ja: 'プライバシーポリシー' },
  terms: { en: 'Terms of use', ja: '利用規約' },
  'draw-rules': { en: 'Draw rules', ja: '抽選規約' },
  support: { en: 'Support', ja: 'お問い合わせ' },
};

/** From the server's origin on. App stores are given these addresses, so they never change. */
export function legalPath(page: LegalPage, language?: Language): string {
  return `/legal/${page}${language ? `?lang=${language}` : ''}`;
}
