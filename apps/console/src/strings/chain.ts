import { LOGO_MAX_MEGABYTES } from '@salon/contract/chain';
import { defineStrings } from '@salon/frontend/strings';

export const chainStrings = defineStrings({
  intro: {
    en: 'What customers see in the app, on the tablets and tickets, and in mail. A change needs no rebuild.',
    ja: 'アプリ、店頭の端末、チケット、メールに表示される内容です。変更にビルドは不要です。',
  },
  nameAndLook: { en: 'Name and look', ja: '名称とデザイン' },
  name: { en: 'Name', ja: '名称' },
  accent: { en: 'Accent colour', ja: 'テーマカラー' },
  accentHint: {
    en: 'It is made darker or lighter where text would be hard to read.',
    ja: '文字が読みにくくなる場合は、自動で明るさを調整します。',
  },
  pickColor: { en: 'Pick a colour', ja: '色を選ぶ' },
  badColor: { en: 'Write a colour like #C2085E', ja: '#C2085E の形式で入力してください' },
  light: { en: 'Light theme', ja: 'ライト表示' },
  dark: { en: 'Dark theme', ja: 'ダーク表示' },
  sample: { en: 'Check in', ja: '順番受付' },
  languages: { en: 'Languages for customers', ja: 'お客様向けの言語' },
  languagesHint: {
    en: "The first is your stylists' language. With one, the language buttons are hidden.",
    ja: '最初の言語がスタイリストの言語になります。1つだけの場合、言語の切り替えは表示されません。',
  },
  only: { en: (language: string) => `${language} only`, ja: (language: string) => `${language}のみ` },
  support: { en: 'Support contact', ja: 'お問い合わせ先' },
  supportHint: { en: 'Shown on the legal pages.', ja: '規約類のページに表示されます。' },
  company: { en: 'Company', ja: '運営会社' },
  companyHint: {
    en: "Who answers for the service in law. Empty for the chain's name.",
    ja: 'サービスの運営主体です。空欄の場合はチェーンの名称を使います。',
  },
  supportEmail: { en: 'Support email', ja: 'お問い合わせ用メールアドレス' },
  badEmail: { en: 'Enter an address like name@example.com', ja: 'name@example.com の形式で入力してください' },
  supportPhone: { en: 'Support phone', ja: 'お問い合わせ用電話番号' },
  tooLong: { en: 'This is too long', ja: '文字数が多すぎます' },
  logo: { en: 'Logo', ja: 'ロゴ' },
  logoHint: {
    en: `PNG, JPEG, WebP or AVIF, up to ${LOGO_MAX_MEGABYTES} MB. Square, and legible on white, is best: it is also the app's icon.`,
    ja: `PNG・JPEG・WebP・AVIF、${LOGO_MAX_MEGABYTES}MBまで。アプリのアイコンにもなるため、白地で見やすい正方形の画像がおすすめです。`,
  },
  icon: { en: "The app's icon", ja: 'アプリのアイコン' },
  uploadLogo: { en: 'Upload logo', ja: 'ロゴをアップロード' },
  removeLogo: { en: 'Remove logo', ja: 'ロゴを削除' },
  removeLogoTitle: { en: 'Remove the logo?', ja: 'ロゴを削除しますか？' },
  removeLogoBody: {
    en: 'A ticket in your accent colour takes its place.',
    ja: '代わりに、テーマカラーのチケットのマークを表示します。',
  },
  map: { en: 'Map', ja: '地図' },
  mapOff: {
    en: 'In a browser, the map shows coastlines and no streets, so the app opens on the list of stores.',
    ja: 'ブラウザの地図には海岸線だけが表示され、道路は表示されません。そのため、アプリは店舗一覧から開きます。',
  },
  mapOffer: {
    en: (host: string) =>
      `OpenFreeMap supplies streets for free, with no account and no promise of service. Customers' browsers then ask ${host} for them, so it sees their IP address and the area that they look at.`,
    ja: (host: string) =>
      `OpenFreeMapの地図は無料で、登録も不要です（稼働の保証はありません）。お客様のブラウザが ${host} から地図を読み込むため、IPアドレスと表示中の範囲が同サービスに伝わります。`,
  },
  mapOn: {
    en: (host: string) =>
      `Streets come from ${host}, which sees each customer's IP address and the area that they look at. If you have published your own privacy notice, say so in it.`,
    ja: (host: string) =>
      `地図は ${host} から読み込まれ、お客様のIPアドレスと表示中の範囲が同サービスに伝わります。独自のプライバシーポリシーを公開している場合は、その旨を記載してください。`,
  },
  mapFixed: {
    en: 'The server sets this, with MAP_STYLE_URL.',
    ja: 'サーバーの MAP_STYLE_URL で設定されています。',
  },
  startFreeMap: { en: 'Use the free map', ja: '無料の地図を使う' },
  stopFreeMap: { en: 'Stop using the free map', ja: '無料の地図をやめる' },
});

export const legalStrings = defineStrings({
  intro: {
    en: "Linked from the app's sign-in, Me and the draw. Each starts as a draft made from this installation's settings, and is marked as one until you publish it. Have it checked against your country's law.",
    ja: 'アプリのログイン画面、マイページ、抽選からリンクされます。最初はこのサーバーの設定から作られた下書きで、公開するまでは下書きと表示されます。法令に合っているか、専門家の確認を受けてください。',
  },
  draft: { en: 'Draft: to review', ja: '下書き：要確認' },
  published: { en: (date: string) => `Published ${date}`, ja: (date: string) => `${date}公開` },
  review: { en: 'Review', ja: '確認する' },
  text: { en: 'Text', ja: '本文' },
  textHint: {
    en: 'Start a line with "# " for a heading, or "- " for an item. Your support contact is added below it. Once published, it no longer follows the settings.',
    ja: '行頭の「# 」は見出し、「- 」は箇条書きになります。末尾にお問い合わせ先が付きます。公開後は、設定を変えても文面は変わりません。',
  },
  publish: { en: 'Publish', ja: '公開する' },
  reset: { en: 'Back to the draft', ja: '下書きに戻す' },
  resetTitle: { en: 'Go back to the draft?', ja: '下書きに戻しますか？' },
  resetBody: {
    en: 'Customers see the draft again. Your text stays in the audit log.',
    ja: 'お客様には再び下書きが表示されます。公開していた文面は操作履歴に残ります。',
  },
  noContact: {
    en: 'These pages give no way to reach you yet. Add a support email or phone under Chain.',
    ja: '連絡先がまだ表示されていません。「チェーン設定」でメールアドレスか電話番号を登録してください。',
  },
});

export const pricesStrings = defineStrings({
  intro: {
    en: "Shown on each store's page and its kiosk. Customers pay in the store: the app takes no payments.",
    ja: '店舗ページと発券機に表示されます。お支払いは店頭で行い、アプリでは決済しません。',
  },
  chainPrices: { en: "The chain's prices", ja: 'チェーン共通の料金' },
  none: { en: 'No prices yet, so customers see none.', ja: '料金が未設定のため、お客様には表示されません。' },
  setPrices: { en: 'Set prices', ja: '料金を設定' },
  ownPrices: { en: 'Stores with their own prices', ja: '独自の料金がある店舗' },
  noOwnPrices: { en: "Every store has the chain's prices.", ja: 'すべての店舗が共通の料金です。' },
  giveOwnPrices: { en: 'Give a store its own prices', ja: '独自の料金を設定する店舗' },
  actions: { en: 'Actions', ja: '操作' },
  editStore: { en: (store: string) => `Edit ${store}`, ja: (store: string) => `${store} を編集` },
  backToChain: { en: "Use the chain's", ja: '共通の料金に戻す' },
  backToChainTitle: {
    en: (store: string) => `Put ${store} back on the chain's prices?`,
    ja: (store: string) => `${store} を共通の料金に戻しますか？`,
  },
  currency: { en: 'Currency', ja: '通貨' },
  noCurrency: { en: 'Choose a currency', ja: '通貨を選んでください' },
  item: { en: (place: number) => `Item ${place}`, ja: (place: number) => `メニュー${place}` },
  amount: { en: (place: number) => `Price ${place}`, ja: (place: number) => `料金${place}` },
  badAmount: { en: 'Enter a price', ja: '金額を入力' },
  removeItem: {
    en: (place: number) => `Remove item ${place}`,
    ja: (place: number) => `メニュー${place}を削除`,
  },
  addItem: { en: 'Add item', ja: 'メニューを追加' },
  waysToPay: { en: 'Ways to pay', ja: 'お支払い方法' },
  note: { en: 'Note', ja: '備考' },
});
