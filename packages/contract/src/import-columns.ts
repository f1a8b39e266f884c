// Our columns, each with the other names that sheets give it, the likeliest first.
// Letter case, character width, spaces and punctuation make no difference.
import { JAPANESE_DAYS } from '@salon/domain/stores/week-text';
import { WEEKDAY_NAMES } from '@salon/domain/time/dates';

/** A file's column goes to the first of ours that it fits. */
export type ColumnNames = Readonly<Record<string, readonly string[]>>;

export const CODE_COLUMN = 'Store code';
export const CHECK_COLUMN = 'Export check';
export const DAY_COLUMNS = WEEKDAY_NAMES.map((day) => `${day} hours`);

const ofAStore = (...things: string[]): string[] =>
  things.flatMap((thing) =>
    ['store', 'shop', 'branch', 'salon', 'location', 'site'].map((kind) => `${kind} ${thing}`),
  );
const list = (names: string): string[] => names.split(', ');

const CODE_NAMES = [
  'code',
  ...ofAStore('code', 'number', 'no', 'num', 'id'),
  ...list('店舗コード, 店舗番号, 店舗ID, 店舗No, 店舗CD, 店コード, 店番号, 店番, コード'),
];

function dayNames(day: string, index: number): string[] {
  const [short, japanese] = [day.slice(0, 3), JAPANESE_DAYS.charAt(index)];
  return [
    ...[day, short].flatMap((name) => [name, `${name} hours`, `hours ${name}`]),
    ...['曜日の営業時間', '曜営業時間', '曜日', '曜', ''].map((ending) => japanese + ending),
  ];
}

/** Google Business Profile's bulk sheet, and columns of our own. */
export const STORE_COLUMN_NAMES = {
  [CODE_COLUMN]: [...CODE_NAMES, 'id'],
  'Business name': [
    'name',
    ...ofAStore('name'),
    ...list('店舗名, 店舗名称, 店名, ビジネス名, ビジネスの名前, 名称, store, shop, branch, salon, 店舗'),
  ],
  'Name in English': list('English name, name en, 英語名, 英語表記, 店舗名 英語'),
  'Name in Japanese': list('Japanese name, name ja, 日本語名, 店舗名 日本語'),
  'Address line 1': [
    ...list('address, address 1, street address, full address, street, street 1, 住所, 住所 1, 所在地, 番地'),
    ...ofAStore('address'),
  ],
  'Address line 2': list('address 2, street 2, suite, building, 住所 2, 建物名, ビル名'),
  'Address line 3': list('address 3, 住所 3'),
  'Address line 4': list('address 4, 住所 4'),
  'Address line 5': list('address 5, 住所 5'),
  'Sub-locality': ['町名'],
  Locality: list('city, town, suburb, town city, 市区町村, 市町村'),
  'Administrative area': list('state, province, state province, prefecture, county, 都道府県, 行政区域'),
  'Postal code': list('postcode, zip code, zip, postal, zip postal code, 郵便番号, 〒'),
  Latitude: list('lat, 緯度'),
  Longitude: list('lon, lng, long, 経度'),
  'Primary phone': list(
    'phone, phone number, telephone, telephone number, tel, 電話番号, 電話番号 1, メインの電話番号, 電話',
  ),
  Website: list('url, website url, web, homepage, ウェブサイト, ホームページ'),
  'Opening hours': list(
    'hours, business hours, open hours, store hours, trading hours, opening times, 営業時間',
  ),
  'Opening time': list('opens, open time, opens at, 開店時間, 開店時刻, 営業開始時間, 営業開始'),
  'Closing time': list('closes, close time, closes at, 閉店時間, 閉店時刻, 営業終了時間, 営業終了'),
  ...Object.fromEntries(WEEKDAY_NAMES.map((day, index) => [`${day} hours`, dayNames(day, index)])),
  'Closed days': list('closed on, closing day, 定休日'),
  'Last admission': list('last entry, 最終受付, 最終受付時間, 受付終了'),
  'Special hours': list('holiday hours, 特別営業時間'),
  'Time zone': list('tz, タイムゾーン'),
  Seats: list('chairs, seat count, number of seats, 席数, 座席数'),
  'Shown in app': list('active, アプリに表示'),
  [CHECK_COLUMN]: [],
} satisfies ColumnNames;

export const WAIT_COLUMN_NAMES = {
  store: [CODE_COLUMN, ...CODE_NAMES, ...list('shop, branch, salon, location, 店舗')],
  at: list(
    'timestamp, date time, date and time, recorded at, 日時, 記録日時, 計測日時, date, 日付, 年月日, time, 時刻, created at',
  ),
  time: list('time of day, 時刻, 時間, 時間帯'),
  waiting: list(
    'count, waiting count, wait count, people waiting, customers waiting, queue length, queue size, queue, people, 待ち人数, 待機人数, 人数',
  ),
} satisfies ColumnNames;
