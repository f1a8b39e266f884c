import { counted, defineStrings } from '@salon/frontend/strings';

export const storesStrings = defineStrings({
  add: { en: 'Add store', ja: '店舗を追加' },
  import: { en: 'Import', ja: '取り込む' },
  exportExcel: { en: 'Export Excel', ja: 'Excelを書き出す' },
  searchHint: { en: 'Name, code or address', ja: '店名、コード、住所' },
  show: { en: 'Show', ja: '表示' },
  all: { en: 'All stores', ja: 'すべての店舗' },
  active: { en: 'Active', ja: '公開中' },
  inactive: { en: 'Deactivated', ja: '停止中' },
  unplaced: { en: 'No position', ja: '位置なし' },
  pattern_only: { en: 'Pattern only', ja: '形式のみ確認' },
  issuedOnly: { en: 'Issued only', ja: '発券済みのみ' },
  barcodeCheck: { en: 'Barcode check', ja: 'バーコード確認' },
  patternOnlyNote: {
    en: '“Pattern only” stores have no counter or kiosk paired, so a made-up barcode of the right form is accepted there.',
    ja: '「形式のみ確認」の店舗はカウンター端末・発券機が未登録のため、形式が正しければ架空のバーコードも受け付けます。',
  },
  actions: { en: 'Actions', ja: '操作' },
  edit: { en: 'Edit', ja: '編集' },
  editOne: { en: (name: string) => `Edit ${name}`, ja: (name: string) => `${name}を編集` },
  deactivate: { en: 'Deactivate', ja: '停止する' },
  deactivateOne: { en: (name: string) => `Deactivate ${name}`, ja: (name: string) => `${name}を停止する` },
  deactivateWarning: {
    en: 'The store leaves the app, and takes no more scans or check-ins. Its history and its code are kept, and you can reactivate it at any time.',
    ja: 'アプリに表示されなくなり、スキャンと順番受付もできなくなります。履歴と店舗コードは残り、いつでも再開できます。',
  },
  reactivate: { en: 'Reactivate', ja: '再開する' },
  reactivateOne: { en: (name: string) => `Reactivate ${name}`, ja: (name: string) => `${name}を再開する` },
  noStores: { en: 'No stores yet', ja: '店舗がまだありません' },
  noStoresHint: {
    en: 'Add one, or import the sheet that you keep for Google Business Profile.',
    ja: '店舗を追加するか、Googleビジネスプロフィール用の一覧表を取り込んでください。',
  },

  code: { en: 'Store code', ja: '店舗コード' },
  codeHint: {
    en: 'Part of every barcode, so it never changes',
    ja: 'バーコードに使うため、後から変更できません',
  },
  name: { en: 'Name', ja: '店名' },
  address: { en: 'Address', ja: '住所' },
  addressLine2: { en: 'Address line 2', ja: '建物名・階' },
  locality: { en: 'City', ja: '市区町村' },
  area: { en: 'Prefecture or state', ja: '都道府県' },
  postalCode: { en: 'Postal code', ja: '郵便番号' },
  phone: { en: 'Phone', ja: '電話番号' },
  website: { en: 'Website', ja: 'ウェブサイト' },
  position: { en: 'Position', ja: '位置' },
  positionHint: {
    en: 'Customers do not see a store until it has one. On the map, click the spot or drag the pin.',
    ja: '位置のない店舗はお客様に表示されません。地図をクリックするか、ピンを動かして指定します。',
  },
  placeOnMap: { en: 'Place on the map', ja: '地図で指定' },
  findFromAddress: { en: 'Find from the address', ja: '住所から検索' },
  notFound: {
    en: 'Not found. Place it on the map in its form',
    ja: '見つかりません。店舗の編集画面の地図で指定してください',
  },
  mapFailed: {
    en: 'This browser cannot draw the map. Type the latitude and longitude.',
    ja: 'このブラウザでは地図を表示できません。緯度と経度を入力してください。',
  },
  noStreets: {
    en: 'This map has no streets. Turn on the street map in the chain’s settings.',
    ja: 'この地図には道路がありません。チェーンの設定で道路地図を有効にできます。',
  },
  lat: { en: 'Latitude', ja: '緯度' },
  lon: { en: 'Longitude', ja: '経度' },
  timeZone: { en: 'Time zone', ja: 'タイムゾーン' },
  seats: { en: 'Seats', ja: '席数' },
  weeklyHours: { en: 'Weekly hours', ja: '通常の営業時間' },
  hoursHint: {
    en: 'Write 10:00-20:00, with a comma between periods, or X for closed. A last admission goes in brackets: 10:00-20:00 (19:30). A day left empty shows “Hours not listed”.',
    ja: '10:00-20:00の形式で入力します。複数ある場合はカンマで区切り、休業日はXとします。最終受付は10:00-20:00 (19:30)のように書きます。空欄は「営業時間未登録」と表示されます。',
  },
  sameEveryDay: { en: 'Use Monday’s hours every day', ja: '月曜の時間を全曜日に使う' },
  specialHours: { en: 'Special hours', ja: '特別営業時間' },
  specialHint: {
    en: 'Holidays and other dates that differ from the week.',
    ja: '年末年始など、通常と異なる日を登録します。',
  },
  date: { en: 'Date', ja: '日付' },
  hours: { en: 'Hours', ja: '営業時間' },
  addDate: { en: 'Add a date', ja: '日付を追加' },
  removeDate: { en: 'Remove this date', ja: 'この日付を削除' },
  dateInvalid: { en: 'Choose a date', ja: '日付を選んでください' },
  dateRepeated: { en: 'This date is already listed', ja: 'この日付は登録済みです' },
  codeTaken: {
    en: 'This code is taken. A code is never reused.',
    ja: 'このコードは使用済みです。再利用はできません。',
  },
  inLine: {
    en: (people: number, stores: number) =>
      `${counted(people, 'customer')} in line now${stores > 1 ? `, at ${stores} stores` : ''}`,
    ja: (people: number, stores: number) =>
      `${stores > 1 ? `${stores}店舗で` : ''}現在${people}人が順番を待っています`,
  },
  inLineBody: {
    en: 'If this change closes the store, nobody new can join. Those in line keep their places for at least an hour, and those who have booked are told.',
    ja: 'この変更で閉店になる場合、新しい受付はできなくなります。お待ちの方の順番は少なくとも1時間残り、時間を予約した方には通知されます。',
  },
  hidden: {
    en: (count: number) => `${counted(count, 'store')} hidden from customers`,
    ja: (count: number) => `${count}店舗がお客様に表示されていません`,
  },
  hiddenHint: {
    en: 'A store needs a position to be shown. Give it one on the map in its form.',
    ja: '表示するには位置が必要です。店舗の編集画面の地図で指定できます。',
  },
  listThem: { en: 'List them', ja: '該当する店舗を表示' },
  lookUpPositions: { en: 'Look up positions', ja: '位置をまとめて検索' },
  lookUpHint: {
    en: (count: number) =>
      `The addresses of ${counted(count, 'store')} go to the geocoder, about one a second. You check the results on a map before anything is saved.`,
    ja: (count: number) =>
      `${count}店舗の住所を、約1秒に1件ずつ位置検索サービスに送ります。保存する前に地図で確認できます。`,
  },
  startLookUp: { en: 'Start', ja: '検索を始める' },
  lookedUp: {
    en: (done: number, total: number) => `Looked up ${done} of ${total}`,
    ja: (done: number, total: number) => `${total}件中${done}件を検索しました`,
  },
  checkPins: {
    en: 'Drag a pin that is off, and untick a store that was found in the wrong place.',
    ja: 'ずれているピンは動かし、場所が違う店舗はチェックを外してください。',
  },
  foundAt: { en: 'Found at', ja: '見つかった場所' },
  savePositions: {
    en: (count: number) => `Save ${counted(count, 'position')}`,
    ja: (count: number) => `${count}件の位置を保存`,
  },
  conflictTitle: { en: 'Someone else changed this store', ja: 'ほかの人がこの店舗を変更しました' },
  conflictMerged: {
    en: 'Nothing of yours is saved yet. The form now shows their changes together with yours. Check it, then save again.',
    ja: 'あなたの変更はまだ保存されていません。相手の変更をフォームに反映しました。確認して、もう一度保存してください。',
  },
  theirValue: {
    en: (value: string) => `They set this to “${value}”. Saving replaces it.`,
    ja: (value: string) => `相手は「${value}」に変更しました。保存すると上書きされます。`,
  },
});
