import { defineStrings } from '@salon/frontend/strings';

export const queueAlertStrings = defineStrings({
  next: { en: "You're next", ja: '次の番です' },
  nextBody: {
    en: (store: string, number: number) => `Number ${number} at ${store}.`,
    ja: (store: string, number: number) => `${store}、受付番号${number}番です。`,
  },
  leaveNow: { en: 'Leave now', ja: '出発の時間です' },
  leaveBody: {
    en: (store: string) => `Your turn at ${store} is coming up.`,
    ja: (store: string) => `${store}の順番が近づいています。`,
  },
});
