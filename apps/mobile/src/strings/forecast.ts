import { defineStrings } from './translate';

export const forecastStrings = defineStrings('forecast', {
  date: { en: 'Date', ja: '日付' },
  time: { en: 'Time', ja: '時刻' },
  today: { en: 'Today, {{day}}', ja: '今日 {{day}}' },
  closedDate: { en: '{{day}} (closed)', ja: '{{day}} 休業' },
  usually: { en: 'usually waiting', ja: '人待ちの見込み' },
  noValue: { en: 'Not enough data for this time', ja: 'この時間帯はデータが足りません' },
  chart: { en: 'People usually waiting on a {{weekday}}', ja: '{{weekday}}のふだんの待ち人数' },
  bar: { en: '{{time}}, {{count}} waiting', ja: '{{time}}、{{count}}人待ち' },
  thinBar: { en: '{{time}}, {{count}} waiting, thin data', ja: '{{time}}、{{count}}人待ち、データ少なめ' },
  emptyBar: { en: '{{time}}, no data', ja: '{{time}}、データなし' },
  thin: { en: 'Thin data', ja: 'データ少なめ' },
  basis: {
    en: 'The middle count of the last eight {{weekday}}s.',
    ja: '過去8週間の{{weekday}}の中央値です。',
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
});
