import { counted, defineStrings } from '@salon/frontend/strings';

export const importStrings = defineStrings({
  title: { en: 'Import from a file', ja: 'ファイルから取り込む' },
  kind: { en: 'The file holds', ja: 'ファイルの内容' },
  stores: { en: 'Stores', ja: '店舗' },
  waits: { en: 'Wait history', ja: '待ち人数の履歴' },
  storesHint: {
    en: 'Google Business Profile’s columns: Store code, Business name, Address line 1, Latitude and Longitude, and any hours. A known code updates its store.',
    ja: 'Googleビジネスプロフィールと同じ列（Store code、Business name、Address line 1、Latitude、Longitude、営業時間）を使います。登録済みのコードは更新されます。',
  },
  waitsHint: {
    en: 'The columns store (a code), at and waiting. A time with no offset is in the store’s zone.',
    ja: 'store（店舗コード）、at（日時）、waiting（人数）の列を使います。時差のない日時は店舗の現地時刻とみなします。',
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
  row: { en: (row: number) => `Row ${row}`, ja: (row: number) => `${row}行目` },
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
