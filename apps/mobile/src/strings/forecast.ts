import { defineStrings } from '@salon/frontend/strings';

export const forecastStrings = defineStrings({
  date: { en: 'Date', ja: '日付' },
  time: { en: 'Time', ja: '時刻' },
  today: { en: (day: string) => `Today, ${day}`, ja: (day: string) => `今日 ${day}` },
  closedDate: { en: (day: string) => `${day} (closed)`, ja: (day: string) => `${day} 休業` },
  usually: { en: 'usually waiting', ja: '人待ちの見込み' },
  noValue: { en: 'Not enough data for this time', ja: 'この時間帯はデータが足りません' },
  chart: {
    en: (weekday: string) => `People usually waiting on a ${weekday}`,
    ja: (weekday: string) => `${weekday}のふだんの待ち人数`,
  },
  bar: {
    en: (time: string, count: number) => `${time}, ${count} waiting`,
    ja: (time: string, count: number) => `${time}、${count}人待ち`,
  },
  thinBar: {
    en: (time: string, count: number) => `${time}, ${count} waiting, thin data`,
    ja: (time: string, count: number) => `${time}、${count}人待ち、データ少なめ`,
  },
  emptyBar: { en: (time: string) => `${time}, no data`, ja: (time: string) => `${time}、データなし` },
  thin: { en: 'Thin data', ja: 'データ少なめ' },
  basis: {
    en: (weekday: string) => `The middle count of the last eight ${weekday}s.`,
    ja: (weekday: string) => `過去8週間の${weekday}の中央値です。`,
  },
  thinNote: {
    en: 'A hollow bar rests on fewer than 3 days.',
    ja: '白抜きの棒は3日未満のデータによるものです。',
  },
  quietest: { en: 'Quietest times', ja: '空いている時間' },
  notEnough: { en: 'Not enough data for this store', ja: 'この店舗はデータが足りません' },
  notEnoughAdvice: {
    en: 'Check the live count, or choose another store.',
    ja: '現在の待ち人数を確認するか、ほかの店舗を選んでください。',
  },
  closedAdvice: { en: 'Choose another date or store.', ja: 'ほかの日付か店舗を選んでください。' },
  liveCount: { en: 'See the live count on the map', ja: '現在の待ち人数をマップで見る' },
  otherDateAdvice: {
    en: 'It has data for other days of the week, so choose another date.',
    ja: 'ほかの曜日のデータはあります。別の日付を選んでください。',
  },
});
