import { defineStrings } from '@salon/frontend/strings';

export const updateStrings = defineStrings({
  title: { en: 'Please update the app', ja: 'アプリを更新してください' },
  message: {
    en: (store: string) =>
      `This version is too old for check-in and surveys. Get the new one from ${store}. Your charts still work, and are kept.`,
    ja: (store: string) =>
      `このバージョンでは順番受付やアンケートが正しく動きません。${store}で更新してください。カルテはそのまま使え、更新後も残ります。`,
  },
  later: { en: 'Later', ja: 'あとで' },
});
