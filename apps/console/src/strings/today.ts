import { counted, defineStrings } from '@salon/frontend/strings';

export const todayStrings = defineStrings({
  needsAPerson: { en: 'Needs attention', ja: '要対応' },
  andMore: { en: (count: number) => `and ${count} more`, ja: (count: number) => `ほか${count}店舗` },
  storesOpen: { en: 'Stores open', ja: '営業中の店舗' },
  waiting: { en: 'Waiting', ja: '待ち人数' },
  wait: { en: 'Wait', ja: '待ち時間' },
  cuts: { en: 'Cuts so far', ja: '本日のカット数' },
  chairs: { en: 'Working chairs', ja: '稼働中の席' },
  status: { en: 'Status', ja: '状態' },
  open: { en: 'Open', ja: '営業中' },
  closed: { en: 'Closed', ja: '営業時間外' },
  noWait: { en: 'No wait', ja: '待ちなし' },
  minutes: {
    en: (low: number, high: number) => `${low}–${high} min`,
    ja: (low: number, high: number) => `${low}〜${high}分`,
  },
  goLive: { en: 'Steps to going live', ja: '運用開始までの手順' },
  stepsDone: {
    en: (done: number, all: number) => `${done} of ${all} done`,
    ja: (done: number, all: number) => `${all}件中${done}件が完了`,
  },
  done: { en: 'Done', ja: '完了' },
  toDo: { en: 'To do', ja: '未完了' },
});

export const concernStrings = defineStrings({
  silent_tablet: { en: 'Silent tablet', ja: '端末の応答なし' },
  long_wait: { en: 'Long wait', ja: '待ち時間が長い' },
  closed_now: { en: 'Closed early', ja: '臨時閉店' },
  paused: { en: 'Paused', ja: '受付停止中' },
  new_message: { en: 'New message', ja: '新着メッセージ' },
  stale_count: { en: 'Count out of date', ja: '待ち人数が未更新' },
});

export const healthStrings = defineStrings({
  readOnly: {
    en: 'The database is read-only, so nothing can be saved. Tell whoever runs the server.',
    ja: 'データベースが読み取り専用のため、保存できません。サーバーの管理者に連絡してください。',
  },
  failingJobs: {
    en: (names: string[]) =>
      `${counted(names.length, 'job')} failed: ${names.join(', ')}. The server's log says why.`,
    ja: (names: string[]) => `定期処理が失敗しました：${names.join('、')}。原因はサーバーのログにあります。`,
  },
  overdueJobs: {
    en: (names: string[]) => `Overdue jobs: ${names.join(', ')}. Tell whoever runs the server.`,
    ja: (names: string[]) =>
      `定期処理が遅れています：${names.join('、')}。サーバーの管理者に連絡してください。`,
  },
  mail: {
    en: 'Mail is not getting through. Tell whoever runs the server.',
    ja: 'メールを送信できていません。サーバーの管理者に連絡してください。',
  },
  push: {
    en: 'Alerts to customers are not getting through. Tell whoever runs the server.',
    ja: 'お客様への通知を送信できていません。サーバーの管理者に連絡してください。',
  },
  clockLeap: {
    en: (from: string, to: string) =>
      `The server's clock went from ${from} to ${to}. Draws and deletions wait for an hour, unless you confirm it.`,
    ja: (from: string, to: string) =>
      `サーバーの時計が${from}から${to}に進みました。確認されるまで、抽選と削除を1時間保留します。`,
  },
  confirmClock: { en: 'The clock is right', ja: '時計は正しい' },
});

export const stepStrings = defineStrings({
  stores: { en: 'Add or import your stores', ja: '店舗を追加または取り込む' },
  chain: { en: "Set the chain's name, logo and colour", ja: 'チェーンの名前・ロゴ・色を設定する' },
  prices: { en: 'List your prices', ja: '料金を登録する' },
  legal: { en: 'Review the privacy notice and terms', ja: 'プライバシーポリシーと利用規約を確認する' },
  staff: { en: 'Invite your staff', ja: 'スタッフを招待する' },
  counter: { en: "Pair a tablet as a store's counter", ja: 'タブレットを店舗のカウンターとして登録する' },
  customer: { en: 'Issue a first ticket on that counter', ja: 'カウンターで最初の整理券を発行する' },
});
