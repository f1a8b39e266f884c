import { defineStrings } from './translate';

export const surveyNoticeStrings = defineStrings('surveyNotice', {
  title: { en: 'How was your cut?', ja: 'カットはいかがでしたか？' },
  body: {
    en: 'Your survey for {{store}} is open. Five taps earn a stamp.',
    ja: '{{store}}のアンケートに回答できます。5タップでスタンプを獲得。',
  },
});
