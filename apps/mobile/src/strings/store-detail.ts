import { defineStrings } from '@salon/frontend/strings';

export const storeDetailStrings = defineStrings({
  gone: { en: 'This store is not listed', ja: 'この店舗は見つかりません' },
  goneAdvice: { en: 'It may have closed for good.', ja: '閉店した可能性があります。' },
  findAnother: { en: 'Find another store', ja: 'ほかの店舗を探す' },
  addFavourite: { en: 'Add to favourites', ja: 'お気に入りに追加' },
  removeFavourite: { en: 'Remove from favourites', ja: 'お気に入りから削除' },
  liveWait: { en: 'Live wait', ja: '現在の待ち状況' },
  updated: {
    en: (time: string, ago: string) => `Updated ${time}, ${ago}`,
    ja: (time: string, ago: string) => `${time} 更新（${ago}）`,
  },
  staleCount: { en: 'This count may be out of date', ja: 'この人数は最新でない可能性があります' },
  noCountAdvice: {
    en: 'The forecast shows what is usual.',
    ja: 'ふだんの混み具合は混雑予報で確認できます。',
  },
  inMinutes: { en: (count: number) => `In ${count} min`, ja: (count: number) => `${count}分後` },
  about: { en: (count: number) => `about ${count} waiting`, ja: (count: number) => `約${count}人待ち` },
  hours: { en: 'Opening hours', ja: '営業時間' },
  hoursNotListed: { en: 'Hours not listed', ja: '営業時間の登録なし' },
  allDay: { en: 'Open 24 hours', ja: '24時間営業' },
  today: { en: 'Today', ja: '今日' },
  special: { en: 'Special hours', ja: '特別営業時間' },
  satisfactionNote: { en: 'Satisfaction over the last 180 days', ja: '過去180日間の満足度' },
  forecast: { en: 'Forecast', ja: '混雑予報' },
  forecastNote: { en: 'Find a quiet time', ja: '空いている時間を探す' },
  prices: { en: 'Prices', ja: '料金' },
  waysToPay: {
    en: (ways: string[]) => `Pay at the store: ${ways.join(', ')}`,
    ja: (ways: string[]) => `店頭でのお支払い：${ways.join('、')}`,
  },
  phone: { en: 'Call the store', ja: '店舗に電話する' },
  website: { en: 'Website', ja: 'ウェブサイト' },
});
