import { defineStrings } from '@salon/frontend/strings';

export const alertStrings = defineStrings({
  channel: { en: 'Reminders and visits', ja: 'リマインダーと来店のお知らせ' },
  lineChannel: { en: 'Your place in line', ja: '順番のお知らせ' },
  dismiss: { en: 'Dismiss', ja: '通知を閉じる' },
  timeForCut: { en: 'Time for a cut', ja: 'そろそろカットの時期です' },
  timeForCutOf: {
    en: (name: string) => `Time for a cut: ${name}`,
    ja: (name: string) => `${name}さん、そろそろカットの時期です`,
  },
  daysSinceCut: {
    en: (count: number) => `It has been ${count} days. See when your store is quiet.`,
    ja: (count: number) => `前回のカットから${count}日です。空いている時間を見てみましょう。`,
  },
});
