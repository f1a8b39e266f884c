import { defineStrings } from '@salon/frontend/strings';

export const meStrings = defineStrings({
  signInReason: {
    en: 'Sign in to collect stamps, join a line from home and keep these settings on any phone.',
    ja: 'ログインすると、スタンプやオンライン受付が使え、設定も引き継げます。',
  },
  profile: { en: 'Profile', ja: 'プロフィール' },
  profileUse: {
    en: 'Used to suggest stores that people like you rate well.',
    ja: 'あなたに近いお客様の評価が高い店舗をおすすめするために使います。',
  },
  nickname: { en: 'Nickname', ja: 'ニックネーム' },
  preferredStyle: { en: 'Preferred style', ja: '好みの髪型' },
  station: { en: 'Nearest station', ja: '最寄り駅' },
  clearStation: { en: 'Remove station', ja: '最寄り駅を解除' },
  device: { en: 'On this device', ja: 'この端末' },
  family: { en: 'Family', ja: '家族' },
  familyDetail: { en: 'Charts and a reminder for each person', ja: '家族ごとのカルテとリマインダー' },
  transfer: { en: 'Export or import charts', ja: 'カルテの書き出し・読み込み' },
  transferDetail: { en: 'Take them to a new phone', ja: '機種変更のときに' },
  install: { en: 'Add to home screen', ja: 'ホーム画面に追加' },
  installDetail: { en: 'Opens at once, also offline', ja: 'すぐに開けて、オフラインでも使えます' },
  language: { en: 'Language', ja: '言語' },
  deviceLanguage: { en: 'Same as this device', ja: '端末の設定に合わせる' },
  account: { en: 'Account', ja: 'アカウント' },
  signedInAs: { en: 'Signed in as', ja: 'ログイン中' },
  download: { en: 'Download my data', ja: 'データをダウンロード' },
  signOut: { en: 'Sign out', ja: 'ログアウト' },
  signOutTitle: { en: 'Sign out?', ja: 'ログアウトしますか？' },
  signOutMessage: {
    en: 'Your charts and family stay on this device. Your stamps and settings stay in your account. Anything not yet sent is lost.',
    ja: 'カルテと家族はこの端末に残ります。スタンプと設定はアカウントに残ります。未送信の内容は失われます。',
  },
  deleteAccount: { en: 'Delete account', ja: 'アカウントを削除' },
  deleteTitle: { en: 'Delete your account?', ja: 'アカウントの削除' },
  deleteMessage: {
    en: 'Your profile, tickets, stamps, draw results and vouchers are deleted for good. Survey scores are kept with no link to you. Your charts and family stay on this device.',
    ja: 'プロフィール、チケット、スタンプ、抽選結果、引換券は削除され、元に戻せません。アンケートの評価は匿名で残ります。カルテと家族はこの端末に残ります。',
  },
  deleted: { en: 'Your account has been deleted.', ja: 'アカウントを削除しました。' },
  deleteUnsure: {
    en: 'No answer came, so the account may or may not be deleted. Try again when you have a connection.',
    ja: 'サーバーから応答がなく、削除できたか確認できません。接続を確認して、もう一度お試しください。',
  },
  whichSettings: { en: 'Which settings do you want to keep?', ja: 'どちらの設定を残しますか？' },
  inAccount: {
    en: (value: string) => `Your account: ${value}`,
    ja: (value: string) => `アカウント：${value}`,
  },
  onDevice: { en: (value: string) => `This device: ${value}`, ja: (value: string) => `この端末：${value}` },
  keepAccounts: { en: "Keep my account's", ja: 'アカウントの設定を残す' },
  useDevices: { en: "Use this device's", ja: 'この端末の設定を使う' },
});
