import { defineStrings } from '@salon/frontend/strings';

export const surveyAlertStrings = defineStrings({
  title: { en: 'How was your cut?', ja: 'カットはいかがでしたか？' },
  body: {
    en: (store: string) => `Your survey for ${store} is open. Five taps earn a stamp.`,
    ja: (store: string) => `${store}のアンケートに回答できます。5タップでスタンプを獲得。`,
  },
});
