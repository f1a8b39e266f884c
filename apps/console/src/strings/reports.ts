import { defineStrings } from '@salon/frontend/strings';

export const reportsStrings = defineStrings({
  period: { en: 'Period', ja: '期間' },
  today: { en: 'Today', ja: '今日' },
  yesterday: { en: 'Yesterday', ja: '昨日' },
  last7: { en: 'Last 7 days', ja: '直近7日間' },
  lastWeek: { en: 'Last week', ja: '先週' },
  last28: { en: 'Last 4 weeks', ja: '直近4週間' },
  last91: { en: 'Last 13 weeks', ja: '直近13週間' },
  last364: { en: 'Last 52 weeks', ja: '直近52週間' },
  otherDates: { en: 'Other dates', ja: '日付を指定' },
  from: { en: 'From', ja: '開始日' },
  to: { en: 'To', ja: '終了日' },
  badDates: {
    en: 'Choose a last day on or after the first, and within five years of it.',
    ja: '終了日は、開始日以降の5年以内にしてください。',
  },
  compared: {
    en: (days: string, before: string) => `${days}, beside ${before}`,
    ja: (days: string, before: string) => `${days}（比較：${before}）`,
  },
  before: { en: (value: string) => `before: ${value}`, ja: (value: string) => `前の期間：${value}` },
  todaySoFar: { en: '. Today is not over yet.', ja: '。本日分は途中の数値です。' },
  oneStore: { en: 'One store (optional)', ja: '店舗（任意）' },
  thisPeriod: { en: 'This period', ja: 'この期間' },
  periodBefore: { en: 'Period before', ja: '前の期間' },
  smallFigures: {
    en: 'The small figures are those of the period before.',
    ja: '小さい数字は前の期間の値です。',
  },
  measures: { en: 'Figure to chart', ja: 'グラフに表示する項目' },
  day: { en: 'By day', ja: '日別' },
  hour: { en: 'By hour', ja: '時間帯別' },
  store: { en: 'By store', ja: '店舗別' },
  date: { en: 'Date', ja: '日付' },
  hourOfDay: { en: 'Hour', ja: '時間帯' },
  chartOf: { en: (name: string) => `Chart: ${name}`, ja: (name: string) => `グラフ：${name}` },
  highest: { en: (count: number) => `the ${count} highest`, ja: (count: number) => `上位${count}店舗` },
  tooManyRows: {
    en: 'That is too many rows for one file. Choose fewer dates, or one store.',
    ja: '1つのファイルには行数が多すぎます。期間を短くするか、店舗を1つ選んでください。',
  },
  exportDays: { en: 'CSV by store and day', ja: '店舗・日別のCSV' },
  none: { en: 'No customers on these dates', ja: 'この期間の受付はありません' },
  noneHint: {
    en: 'Figures come from the tickets that counters and kiosks issue. Choose other dates, or pair a counter under Devices.',
    ja: '数値はカウンターと発券機の整理券から集計します。別の期間を選ぶか、「端末」からカウンターを登録してください。',
  },
  weeklyMail: {
    en: "Mail me last week's summary on Mondays",
    ja: '毎週月曜日に先週のまとめをメールで受け取る',
  },
});
