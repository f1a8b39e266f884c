import { defineStrings } from '@salon/frontend/strings';

export const devicesStrings = defineStrings({
  intro: {
    en: 'A counter runs the line and turns check-in on. A store with neither counter nor kiosk can only check the pattern of a barcode.',
    ja: 'カウンターを登録すると順番受付が有効になります。カウンターも発券機もない店舗では、バーコードの形式しか確認できません。',
  },
  paired: { en: 'Paired', ja: '登録済み' },
  none: { en: 'None', ja: 'なし' },
  barcodes: { en: 'Barcodes accepted', ja: '有効なバーコード' },
  issuedOnly: { en: 'Issued only', ja: '発券済みのみ' },
  patternOnly: { en: 'Pattern only', ja: '形式のみ確認' },
  onlyPatternOnly: {
    en: (count: number) => `Only pattern-only stores (${count})`,
    ja: (count: number) => `形式のみ確認の店舗だけ（${count}）`,
  },
  storeIntro: {
    en: 'Each device has a key for this store and its own job alone.',
    ja: '各端末のキーは、この店舗のその用途にだけ使えます。',
  },
  deactivated: { en: 'Store deactivated', ja: '店舗停止中' },
  deactivatedIntro: {
    en: 'This store is deactivated, so its devices can do nothing new. Revoke them, or they work again when it is reactivated.',
    ja: 'この店舗は停止中のため、端末で新しい操作はできません。登録を解除しなければ、店舗の再開時に再び使えるようになります。',
  },
  allStores: { en: 'All stores', ja: 'すべての店舗' },
  name: { en: 'Name', ja: '名前' },
  nameHint: { en: 'Where it stands, such as "Front desk"', ja: '「受付」など、設置場所がわかる名前' },
  needsName: { en: 'Give it a name', ja: '名前を入力してください' },
  kind: { en: 'Job', ja: '用途' },
  counterJob: {
    en: 'For staff to call numbers and redeem vouchers. Pairing one opens check-in.',
    ja: '順番の管理、アプリ受付、引換券の処理を行います。',
  },
  kioskJob: {
    en: 'Only issues tickets. Choose this for a ticket machine too.',
    ja: '発券のみ行います。既存の券売機もこちらを選びます。',
  },
  boardJob: { en: 'Only shows numbers.', ja: '番号の表示のみ行います。' },
  pairedAt: { en: 'Paired on', ja: '登録日時' },
  pairedBy: { en: 'Paired by', ja: '登録者' },
  seenAt: { en: 'Last seen', ja: '最終接続' },
  never: { en: 'Not yet', ja: '未接続' },
  actions: { en: 'Actions', ja: '操作' },
  noDevices: { en: 'No device is paired', ja: '登録済みの端末はありません' },
  noDevicesHint: { en: 'Pair a counter first.', ja: 'まずカウンターを登録してください。' },
  pairTitle: { en: 'Pair a device', ja: '端末を登録' },
  pair: { en: 'Pair', ja: '登録' },
  scan: {
    en: 'Scan this with the tablet. A ticket machine takes the key below. Neither is shown again.',
    ja: 'タブレットでこのコードを読み取ってください。券売機には下のキーを設定します。どちらも再表示できません。',
  },
  qr: { en: 'QR code that pairs the device', ja: '端末登録用のQRコード' },
  openHere: { en: 'Open on this device', ja: 'この端末で開く' },
  done: { en: 'Done', ja: '完了' },
  revoke: { en: 'Revoke', ja: '登録解除' },
  revokeOne: { en: (name: string) => `Revoke ${name}`, ja: (name: string) => `${name}の登録を解除` },
  revokeWarning: {
    en: 'Its key stops working at once. Without a counter, the store takes no check-ins.',
    ja: 'キーはすぐに使えなくなります。カウンターがない店舗ではアプリ受付ができません。',
  },
});
