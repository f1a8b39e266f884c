import { defineStrings } from '@salon/frontend/strings';

export const auditStrings = defineStrings({
  intro: {
    en: 'Every change that an operator made, newest first.',
    ja: '運営メンバーが行ったすべての変更を、新しい順に表示します。',
  },
  searchHint: { en: 'Address, store code or month', ja: 'メールアドレス・店舗コード・年月' },
  when: { en: 'When', ja: '日時' },
  who: { en: 'Who', ja: '操作した人' },
  what: { en: 'What', ja: '操作' },
  subject: { en: 'Subject', ja: '対象' },
  details: { en: 'Details', ja: '詳細' },
  show: { en: 'Show', ja: '表示' },
  newer: { en: 'Newer', ja: '新しい履歴' },
  older: { en: 'Older', ja: '古い履歴' },
  empty: { en: 'Nothing has been changed yet', ja: 'まだ変更はありません' },
  noMatch: { en: 'No change matches', ja: '該当する履歴はありません' },
});

export const actorStrings = defineStrings({
  'command line': { en: 'command line', ja: 'コマンドライン' },
  'scheduled job': { en: 'scheduled job', ja: '定期処理' },
});

export const actionStrings = defineStrings({
  'cut_model.upload': { en: 'Uploaded a cut model', ja: 'カットモデルを追加' },
  'cut_model.update': { en: 'Changed a cut model', ja: 'カットモデルを変更' },
  'cut_model.retire': { en: 'Retired a cut model', ja: 'カットモデルの公開を終了' },
  'device.pair': { en: 'Paired a device', ja: '端末を登録' },
  'device.revoke': { en: 'Revoked a device', ja: '端末の登録を解除' },
  'draw.prizes': { en: 'Set a draw’s prizes', ja: '抽選の賞品を設定' },
  'draw.run': { en: 'Ran a draw', ja: '抽選を実行' },
  'operator.invite': { en: 'Invited an operator', ja: 'メンバーを招待' },
  'operator.update': { en: 'Changed an operator', ja: 'メンバーを変更' },
  'operator.remove': { en: 'Removed an operator', ja: 'メンバーを削除' },
  'store.add': { en: 'Added a store', ja: '店舗を追加' },
  'store.update': { en: 'Changed a store', ja: '店舗を変更' },
  'store.activate': { en: 'Activated a store', ja: '店舗を再開' },
  'store.deactivate': { en: 'Deactivated a store', ja: '店舗を休止' },
  'stores.import': { en: 'Imported stores', ja: '店舗を取り込み' },
  'voucher.redeem': { en: 'Redeemed a voucher', ja: '引換券を使用' },
  'wait.enter': { en: 'Entered a live wait', ja: '待ち人数を入力' },
  'waits.import': { en: 'Imported wait history', ja: '待ち人数の履歴を取り込み' },
});
