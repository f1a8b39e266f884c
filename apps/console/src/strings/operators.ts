import { counted, defineStrings } from '@salon/frontend/strings';

export const operatorsStrings = defineStrings({
  intro: {
    en: 'Admins run the whole chain. Staff see and change only their own stores.',
    ja: '管理者はチェーン全体を、スタッフは担当店舗のみを閲覧・変更できます。',
  },
  invite: { en: 'Invite', ja: '招待する' },
  inviteTitle: { en: 'Invite an operator', ja: 'メンバーを招待' },
  role: { en: 'Role', ja: '権限' },
  stores: { en: 'Stores', ja: '担当店舗' },
  moreStores: {
    en: (count: number) => `and ${counted(count, 'other')}`,
    ja: (count: number) => `ほか${count}店舗`,
  },
  invitedAt: { en: 'Invited', ja: '招待日時' },
  actions: { en: 'Actions', ja: '操作' },
  you: { en: 'You', ja: '自分' },
  searchHint: { en: 'Address or store code', ja: 'メールアドレスまたは店舗コード' },
  noneFound: { en: 'No operator matches', ja: '該当するメンバーはいません' },
  needsStore: { en: 'Choose at least one store', ja: '店舗を1つ以上選んでください' },
  alreadyOperator: { en: 'This address is already an operator’s', ja: 'このメールアドレスは登録済みです' },
  lastAdmin: {
    en: 'The chain needs an admin. Make someone else an admin first.',
    ja: '管理者が1人は必要です。先にほかのメンバーを管理者にしてください。',
  },
  invited: { en: (email: string) => `Invited ${email}`, ja: (email: string) => `${email} を招待しました` },
  invitedWithoutMail: {
    en: (email: string) => `${email} can now sign in, but no invitation could be mailed. Tell them yourself.`,
    ja: (email: string) =>
      `${email} はログインできますが、招待メールを送れませんでした。直接お伝えください。`,
  },
  editOne: { en: (email: string) => `Edit ${email}`, ja: (email: string) => `${email} を編集` },
  remove: { en: 'Remove', ja: '削除' },
  removeOne: { en: (email: string) => `Remove ${email}`, ja: (email: string) => `${email} を削除` },
  removeWarning: {
    en: 'They lose the console at once. What they did stays in the audit log.',
    ja: 'すぐにコンソールを使えなくなります。これまでの操作は履歴に残ります。',
  },
  revokeDevices: { en: 'Revoke the devices that they paired', ja: 'このメンバーが登録した端末も解除する' },
  revokeDevicesHint: {
    en: 'They may have kept a link that opens one. Those counters, kiosks and boards stop until they are paired again.',
    ja: '端末用のリンクが手元に残っている可能性があります。解除したカウンター・発券機・案内ボードは、登録し直すまで使えません。',
  },
  removed: { en: (email: string) => `Removed ${email}`, ja: (email: string) => `${email} を削除しました` },
});
