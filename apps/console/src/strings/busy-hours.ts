import { defineStrings } from '@salon/frontend/strings';

export const busyHoursStrings = defineStrings({
  intro: {
    en: 'The mean number of people waiting, by weekday and hour, over the last 8 weeks.',
    ja: '直近8週間の、曜日・時間帯ごとの平均待ち人数です。',
  },
  weekday: { en: 'Day', ja: '曜日' },
  busiest: {
    en: (weekday: string, hour: number, waiting: string) =>
      `Busiest: ${weekday} at ${hour}:00, with ${waiting} waiting.`,
    ja: (weekday: string, hour: number, waiting: string) =>
      `最も混むのは${weekday}曜の${hour}時台で、平均${waiting}人待ちです。`,
  },
  noData: { en: 'Not enough data for this store', ja: 'この店舗のデータが足りません' },
  noDataHint: {
    en: 'Keep its live wait up to date, or import its wait history.',
    ja: '現在の待ち人数を入力し続けるか、過去の待ち人数を取り込んでください。',
  },
});
