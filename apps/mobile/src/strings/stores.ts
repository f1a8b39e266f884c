import { defineStrings } from '@salon/frontend/strings';

export const storeStrings = defineStrings({
  store: { en: 'Store', ja: '店舗' },
  searchStores: { en: 'Search stores', ja: '店舗を検索' },
  noStores: { en: 'No stores yet', ja: '店舗はまだありません' },
  noStoresAdvice: {
    en: 'They appear here as soon as the chain adds them.',
    ja: '店舗が登録されると、ここに表示されます。',
  },
  waiting: { en: (count: number) => `${count} waiting`, ja: (count: number) => `${count}人待ち` },
  waitingUnit: { en: 'waiting', ja: '人待ち' },
  noCount: { en: 'No count', ja: '人数不明' },
  closed: { en: 'Closed', ja: '営業時間外' },
  closedDay: { en: 'Closed', ja: '休業日' },
  stale: { en: 'may be out of date', ja: '最新でない可能性があります' },
  big_smile: { en: 'Big smile', ja: 'とても満足' },
  smile: { en: 'Smile', ja: '満足' },
  neutral: { en: 'Neutral', ja: 'ふつう' },
  frown: { en: 'Frown', ja: '不満' },
  noFace: { en: 'Not enough answers', ja: '回答が足りません' },
  goodForYou: { en: 'Good for you', ja: 'あなたにおすすめ' },
  favourite: { en: 'Favourite', ja: 'お気に入り' },
  useLocation: { en: 'Use my location', ja: '現在地を使う' },
});
