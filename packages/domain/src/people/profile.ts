export const GENDERS = ['female', 'male', 'other', 'unstated'] as const;
export const AGE_BANDS = ['child', '10s', '20s', '30s', '40s', '50s', '60s', '70+'] as const;
export const CHILD_AGE_BANDS = ['child', '10s'] as const;
export const STYLES = ['short', 'medium', 'long', 'buzz', 'other'] as const;
export const LANGUAGES = ['en', 'ja'] as const;

export type Gender = (typeof GENDERS)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type ChildAgeBand = (typeof CHILD_AGE_BANDS)[number];
export type Style = (typeof STYLES)[number];
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
];
