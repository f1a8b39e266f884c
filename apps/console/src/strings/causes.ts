import type { ImportProblem } from '@salon/contract/imports';
import type { Language } from '@salon/domain/people/profile';
import { defineStrings } from '@salon/frontend/strings';

/** What is wrong with a typed or imported value, and how to put it right. */
export const causeStrings = defineStrings({
  empty: { en: 'Enter a value', ja: '値を入力してください' },
  too_long: { en: 'This is too long', ja: '長すぎます' },
  text_damaged: {
    en: 'The text looks garbled. Choose the file’s encoding, or save it as “CSV UTF-8” or xlsx',
    ja: '文字化けしているようです。文字コードを選ぶか、「CSV UTF-8」またはxlsxで保存してください',
  },
  text_doubtful: {
    en: 'These letters differ between encodings. Choose the file’s encoding, and check the preview',
    ja: '文字コードによって読み方が変わる文字があります。文字コードを選び、プレビューを確認してください',
  },
  error_cell: {
    en: 'The cell holds a formula’s error. Mend the formula',
    ja: '数式がエラーになっています。数式を直してください',
  },
  total_row: { en: 'This is a row of totals. Delete it', ja: '合計の行です。行を削除してください' },
  quote_stray: {
    en: 'A stray quotation mark swallows the rows below. Remove it',
    ja: '余分な引用符のため、下の行が読み取れません。引用符を削除してください',
  },
  code_invalid: { en: 'Use 1 to 32 of A-Z and 0-9', ja: '半角英数字1〜32文字で入力してください' },
  code_repeated: {
    en: 'This code is on an earlier row, with other values',
    ja: '同じコードが、異なる内容で前の行にもあります',
  },
  code_ambiguous: {
    en: 'This could be more than one store, whose codes differ only in leading zeros',
    ja: '先頭の0だけが異なる店舗が複数あり、判別できません',
  },
  code_rounded: {
    en: 'The spreadsheet has rounded this long number. Format the column as text',
    ja: '長い数字が表計算ソフトで丸められています。列の書式を文字列にしてください',
  },
  store_unknown: {
    en: 'No store has this code. Import the stores first',
    ja: 'このコードの店舗はありません。先に店舗を取り込んでください',
  },
  store_incomplete: {
    en: 'No store has this code, and a new store needs a name and an address',
    ja: 'このコードの店舗はありません。新しい店舗には店名と住所が必要です',
  },
  latitude_invalid: { en: 'Enter a latitude from -90 to 90', ja: '-90〜90の緯度を入力してください' },
  longitude_invalid: { en: 'Enter a longitude from -180 to 180', ja: '-180〜180の経度を入力してください' },
  position_incomplete: {
    en: 'Give both latitude and longitude, or neither',
    ja: '緯度と経度は両方入力するか、両方空欄にしてください',
  },
  phone_invalid: { en: 'Enter a phone number', ja: '電話番号を入力してください' },
  website_invalid: {
    en: 'Enter a web address, such as https://example.com',
    ja: 'https://example.comのようなURLを入力してください',
  },
  time_zone_invalid: {
    en: 'Name a time zone such as Asia/Tokyo',
    ja: 'Asia/Tokyoのようなタイムゾーン名を入力してください',
  },
  time_zone_missing: { en: 'This store needs a time zone', ja: 'この店舗にはタイムゾーンが必要です' },
  seats_invalid: { en: 'Enter a whole number from 1 to 99', ja: '1〜99の整数を入力してください' },
  yes_no_invalid: { en: 'Write yes or no', ja: 'yesまたはnoを入力してください' },
  count_invalid: { en: 'Enter a whole number from 0 to 999', ja: '0〜999の整数を入力してください' },
  hours_invalid: {
    en: 'Write 10:00-20:00, or X for closed',
    ja: '10:00-20:00の形式で入力してください（休業日はX）',
  },
  hours_ambiguous: {
    en: 'A time could be before or after noon. Write 09:00-17:00 or 9am-5pm',
    ja: '午前か午後かを判別できません。09:00-17:00のように入力してください',
  },
  last_admission_invalid: {
    en: 'Give a last admission within the hours, like 10:00-20:00 (19:30)',
    ja: '最終受付は10:00-20:00 (19:30)のように、営業時間内で入力してください',
  },
  week_invalid: {
    en: 'Write Mon-Fri 10:00-20:00, Sat 10:00-18:00, Sun closed',
    ja: '「月～金 10:00-20:00、土 10:00-18:00、日 休み」の形式で入力してください',
  },
  weekdays_invalid: {
    en: 'Name weekdays, such as Mon, Tue. Other closed days go in special hours',
    ja: '「月・火」のように曜日を入力してください。そのほかの休業日は特別営業時間に入力します',
  },
  special_hours_invalid: {
    en: 'Write 2027-01-01: X, 2027-01-02: 10:00-17:00',
    ja: '2027-01-01: X, 2027-01-02: 10:00-17:00の形式で入力してください',
  },
  date_invalid: {
    en: 'Write a date and time that exists, like 2027-01-05 10:30',
    ja: '2027-01-05 10:30の形式で、実在する日時を入力してください',
  },
  date_ambiguous: {
    en: 'The day, month and year could be in more than one order. Write it like 2027-01-05 10:30',
    ja: '年月日の順序を判別できません。2027-01-05 10:30の形式で入力してください',
  },
  date_serial: {
    en: 'This is a spreadsheet’s serial number. Format the column as a date and time',
    ja: '日付がシリアル値になっています。列の書式を日付と時刻にしてください',
  },
  time_missing: {
    en: 'Add the time of day, like 2027-01-05 10:30',
    ja: '2027-01-05 10:30のように時刻も入力してください',
  },
  time_skipped: {
    en: 'The store’s clocks went forward over this time. Add its offset, such as -05:00',
    ja: '夏時間への切り替えで存在しない時刻です。-05:00のように時差を付けてください',
  },
  not_a_table: {
    en: 'This file cannot be read. Save it as CSV or xlsx, with no password',
    ja: 'このファイルは読み取れません。パスワードなしのCSVまたはxlsxで保存してください',
  },
  file_empty: { en: 'This file is empty', ja: 'このファイルは空です' },
  column_unknown: { en: 'The file has no such column', ja: 'ファイルにこの列はありません' },
  columns_missing: {
    en: 'The header lacks this column. Match it below',
    ja: '見出し行にこの列がありません。下で対応する列を選んでください',
  },
  column_repeated: { en: 'The header has this column twice', ja: '見出し行にこの列が2つあります' },
  quote_unclosed: {
    en: 'A quotation mark never closes, or the row is too long',
    ja: '引用符が閉じられていないか、行が長すぎます',
  },
  row_too_wide: {
    en: 'There are more cells than the header has columns. Put quotation marks around any value that holds the separator',
    ja: '見出しよりセルが多い行です。区切り文字を含む値は引用符で囲んでください',
  },
}) satisfies Record<ImportProblem['reason'], Record<Language, string>>;
