import { defineStrings } from './translate';

export const queueNoticeStrings = defineStrings('queueNotice', {
  next: { en: "You're next", ja: '次の番です' },
  nextBody: { en: 'Number {{number}} at {{store}}.', ja: '{{store}}、受付番号{{number}}番です。' },
  leaveNow: { en: 'Leave now', ja: '出発の時間です' },
  leaveBody: {
    en: 'Your turn at {{store}} is coming up. Your number is {{number}}.',
    ja: '{{store}}の順番が近づいています。受付番号は{{number}}番です。',
  },
});
