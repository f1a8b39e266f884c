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
  offer: {
    en: 'We can tell you when to leave and when you are next, with the app closed.',
    ja: 'アプリを閉じていても、出発の時間や順番をお知らせできます。',
  },
  turnOn: { en: 'Turn on alerts', ja: '通知をオンにする' },
  needsInstall: {
    en: 'On an iPhone, alerts need the installed app. Tap Share, then "Add to Home Screen", and sign in there. It starts with no charts, so export yours first. Until then, keep this page open while you wait.',
    ja: 'iPhoneで通知を受け取るには、共有ボタンから「ホーム画面に追加」し、そのアプリでログインしてください。カルテは引き継がれないため、先に書き出してください。それまでは、このページを開いたままお待ちください。',
  },
  blocked: {
    en: 'Alerts are turned off for this app, so keep it open while you wait.',
    ja: '通知がオフになっています。順番待ちの間はアプリを開いたままにしてください。',
  },
  failed: {
    en: "This device could not be set up for the store's alerts, so keep the app open while you wait.",
    ja: '店舗からの通知を設定できませんでした。順番待ちの間はアプリを開いたままにしてください。',
  },
});
