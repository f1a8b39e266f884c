import { defineStrings } from '@salon/frontend/strings';

export const homeStrings = defineStrings({
  myStore: { en: 'My store', ja: 'マイ店舗' },
  findAdvice: {
    en: 'See the wait, and check in from where you are.',
    ja: '待ち時間を見て、お店に行く前に順番を取れます。',
  },
  sooner: {
    en: (store: string, minutes: number) =>
      `${store} would have you in the chair about ${minutes} min sooner`,
    ja: (store: string, minutes: number) => `${store}なら約${minutes}分早くカットできます`,
  },
  openNearby: {
    en: (store: string) => `${store} is open nearby`,
    ja: (store: string) => `近くの${store}は営業中です`,
  },
  surveys: {
    en: (count: number) => (count === 1 ? 'Your survey is open' : `${count} surveys are open`),
    ja: (count: number) => `回答できるアンケートが${count}件あります`,
  },
});
