import { counted, defineStrings } from '@salon/frontend/strings';

export const importStrings = defineStrings({
  title: { en: 'Import from a file', ja: 'ファイルから取り込む' },
  kind: { en: 'The file holds', ja: 'ファイルの内容' },
  stores: { en: 'Stores', ja: '店舗' },
  waits: { en: 'Wait history', ja: '待ち人数の履歴' },
  storesHint: {
    en: 'Your own list or Google Business Profile’s, as it is. A new store needs a code, a name and an address. A known code updates its store.',
    ja: 'お使いの店舗一覧やGoogleビジネスプロフィールの表をそのまま使えます。新しい店舗にはコード・店名・住所が必要です。登録済みのコードは更新されます。',
  },
  waitsHint: {
    en: 'A store’s code, a date and time, and the number waiting. A time with no offset is in the store’s zone.',
    ja: '店舗コード・日時・待ち人数の列を使います。時差のない日時は店舗の現地時刻とみなします。',
  },
  file: { en: 'File', ja: 'ファイル' },
  chooseFile: { en: 'Choose a file', ja: 'ファイルを選択' },
  limit: {
    en: (megabytes: number) =>
      `CSV or xlsx, up to ${megabytes} MB. You see what will change before anything is stored.`,
    ja: (megabytes: number) => `CSVまたはxlsx、${megabytes} MBまで。保存する前に変更内容を確認できます。`,
  },
  tooLarge: {
    en: 'This file is too large. Split it, or import it with the salon command.',
    ja: 'ファイルが大きすぎます。分割するか、salonコマンドで取り込んでください。',
  },
  checking: { en: 'Checking the file', ja: 'ファイルを確認しています' },
  importing: { en: 'Importing', ja: '取り込んでいます' },
  elapsed: { en: (seconds: number) => `${seconds} s`, ja: (seconds: number) => `${seconds}秒` },
  refused: { en: 'Nothing was stored', ja: '何も保存されていません' },
  sheet: { en: (name: string) => `Sheet “${name}”`, ja: (name: string) => `シート「${name}」` },
  rows: {
    en: (rows: string) => `${/\D/.test(rows) ? 'Rows' : 'Row'} ${rows}`,
    ja: (rows: string) => `${rows}行目`,
  },
  encoding: { en: 'Encoding', ja: '文字コード' },
  detect: { en: 'Detect', ja: '自動判定' },
  detected: { en: (name: string) => `Detected: ${name}`, ja: (name: string) => `自動判定：${name}` },
  storeOfLog: { en: 'The store of every row', ja: 'すべての行の店舗' },
  matchColumns: { en: 'Match the columns', ja: '列の対応を選ぶ' },
  inFile: { en: 'In the file', ja: 'ファイルの内容' },
  readAs: { en: 'Read as', ja: '取り込み先' },
  readOneAs: { en: (name: string) => `Read “${name}” as`, ja: (name: string) => `「${name}」の取り込み先` },
  notRead: { en: 'Do not read', ja: '取り込まない' },
  ignoredColumns: {
    en: (names: string) => `Ignored columns: ${names}`,
    ja: (names: string) => `取り込まない列：${names}`,
  },
  hidden: {
    en: (name: string) => `Sheet “${name}” is hidden, and is ignored.`,
    ja: (name: string) => `シート「${name}」は非表示のため、取り込みません。`,
  },
  no_header: {
    en: (name: string) => `Sheet “${name}” lacks our columns, and is ignored.`,
    ja: (name: string) => `シート「${name}」には必要な列がないため、取り込みません。`,
  },
  skipBadRows: { en: 'Skip the bad rows, and store the rest', ja: '問題のある行を飛ばして、残りを取り込む' },
  skipped: {
    en: (count: number) => `${counted(count, 'row')} will be skipped`,
    ja: (count: number) => `${count}行を飛ばします`,
  },
  moreBadRows: {
    en: (count: number) => `And ${counted(count, 'more row')}.`,
    ja: (count: number) => `ほか${count}行。`,
  },
  downloadBadRows: { en: 'Download the list', ja: '一覧をダウンロード' },
  badRowsHeader: { en: 'Sheet,Row,Column,Value,Cause', ja: 'シート,行,列,値,原因' },
  unplaced: {
    en: (count: number) =>
      `No position, and so hidden from customers: ${counted(count, 'store')}. You can place them after the import.`,
    ja: (count: number) => `${count}店舗は位置がないため、お客様に表示されません。取り込み後に指定できます。`,
  },
  kept: { en: 'Kept', ja: '残す値' },
  keptHint: {
    en: 'These changed after this file was exported, and stay as they are now. To undo one, edit the store. To undo all, set the file’s “Export check” column, if it has one, to “Do not read”.',
    ja: '次の項目はこのファイルの書き出し後に変更されたため、現在の値を残します。元に戻すには店舗を編集するか、「Export check」列があれば「取り込まない」にしてください。',
  },
  codeInFile: { en: 'Code in the file', ja: 'ファイルのコード' },
  onBarcode: { en: 'On barcodes', ja: 'バーコードでの表記' },
  closed: { en: 'closed', ja: '休業' },
  yes: { en: 'yes', ja: 'はい' },
  no: { en: 'no', ja: 'いいえ' },
  nothing: { en: '(none)', ja: '（なし）' },
  added: { en: 'New', ja: '追加' },
  updated: { en: 'Changed', ja: '変更' },
  unchanged: { en: 'Unchanged', ja: '変更なし' },
  change: { en: 'Change', ja: '変更内容' },
  newStore: { en: 'New store', ja: '新しい店舗' },
  changes: { en: 'What will change', ja: '変更される店舗' },
  andMore: {
    en: (count: number) => `And ${counted(count, 'more store')}.`,
    ja: (count: number) => `ほか${count}店舗。`,
  },
  span: {
    en: (stores: number, from: string, to: string) => `${counted(stores, 'store')}, from ${from} to ${to}.`,
    ja: (stores: number, from: string, to: string) => `${stores}店舗、${from}〜${to}。`,
  },
  future: {
    en: (count: number) => `Dated in the future, and ignored until then: ${counted(count, 'row')}.`,
    ja: (count: number) => `未来の日時の行が${count}件あります。その日時までは使われません。`,
  },
  nothingNew: { en: 'This file changes nothing.', ja: 'このファイルによる変更はありません。' },
  confirm: { en: 'Import', ja: '取り込む' },
  done: {
    en: (added: number, changed: number) =>
      `Imported: ${added.toLocaleString('en')} new, ${changed.toLocaleString('en')} changed`,
    ja: (added: number, changed: number) => `取り込みました（追加${added}件、変更${changed}件）`,
  },
});
