import { defineStrings } from '@salon/frontend/strings';

export const liveWaitStrings = defineStrings({
  intro: {
    en: 'Tap the number of people waiting. Tapping the same number again tells customers that it is still right.',
    ja: '待っている人数をタップしてください。同じ人数をもう一度タップすると、更新時刻だけが新しくなります。',
  },
  all: { en: (count: number) => `All stores (${count})`, ja: (count: number) => `すべての店舗（${count}）` },
  stale: { en: (count: number) => `Out of date (${count})`, ja: (count: number) => `未更新（${count}）` },
  waitingNow: { en: 'Waiting', ja: '待ち人数' },
  enter: { en: 'Enter the count', ja: '人数を入力' },
  closed: { en: 'Closed', ja: '営業時間外' },
  noCount: { en: 'No count', ja: '未入力' },
  outOfDate: { en: 'May be out of date', ja: '古い可能性あり' },
  byCounter: { en: 'Counted by the counter', ja: 'カウンター端末が自動で集計' },
  counterSilent: { en: 'Counter is silent', ja: 'カウンター端末の応答なし' },
  setCount: {
    en: (count: number, store: string) => `${count} waiting at ${store}`,
    ja: (count: number, store: string) => `${store}の待ち人数を${count}人にする`,
  },
  other: { en: 'Other', ja: 'その他' },
  otherAt: {
    en: (store: string) => `Other count at ${store}`,
    ja: (store: string) => `${store}のその他の人数`,
  },
  closeOrReopen: { en: 'Close now or reopen', ja: '今すぐ閉店・再開' },
  peopleWaiting: { en: 'People waiting', ja: '待っている人数' },
  noneStale: { en: 'Every count is fresh', ja: 'すべての店舗が最新です' },
  noneStaleHint: {
    en: 'An open store appears here when it has had no count for 15 minutes.',
    ja: '営業中の店舗で15分以上更新がないと、ここに表示されます。',
  },
});
