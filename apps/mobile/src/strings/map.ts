import { defineStrings } from '@salon/frontend/strings';

export const mapStrings = defineStrings({
  mapOfStores: { en: 'Map of stores', ja: '店舗の地図' },
  layers: { en: 'What the map shows', ja: '表示する内容' },
  stores: { en: 'Stores', ja: '店舗' },
  satisfaction: { en: 'Satisfaction', ja: '満足度' },
  filters: { en: 'Filters', ja: '絞り込み' },
  filtersOn: { en: (count: number) => `Filters (${count})`, ja: (count: number) => `絞り込み（${count}）` },
  showList: { en: 'List', ja: 'リスト' },
  showMap: { en: 'Show map', ja: '地図を表示' },
  mapFailed: {
    en: 'The map is unavailable, so here is the list.',
    ja: '地図を表示できないため、リストを表示しています。',
  },
  cluster: { en: (count: number) => `${count} stores`, ja: (count: number) => `${count}店舗` },
  clusterUnit: { en: 'stores', ja: '店舗' },
  storesHere: { en: 'Stores here', ja: 'この場所の店舗' },
  youAreHere: { en: 'You are here', ja: '現在地' },
  locate: { en: 'Centre on me', ja: '現在地を表示' },
  showAll: { en: 'Show all stores', ja: 'すべての店舗を表示' },
  locationDenied: {
    en: 'Location is off for this app. Allow it in your settings.',
    ja: '位置情報が許可されていません。設定で許可してください。',
  },
  locationUnavailable: {
    en: 'Your position could not be found. Try again.',
    ja: '現在地を取得できませんでした。もう一度お試しください。',
  },
  noLocation: {
    en: 'To sort by distance, allow location.',
    ja: '近い順に並べるには、位置情報を許可してください。',
  },
  noOrigin: {
    en: 'To sort by distance, allow location or save your nearest station.',
    ja: '近い順に並べるには、位置情報を許可するか最寄り駅を登録してください。',
  },
  saveStation: { en: 'Save a station', ja: '最寄り駅を登録' },
  fromStation: {
    en: (station: string) => `Distances from ${station}`,
    ja: (station: string) => `${station}からの距離`,
  },
  sortBy: { en: 'Sort by', ja: '並び順' },
  nearest: { en: 'Nearest', ja: '近い順' },
  soonest: { en: 'Soonest in the chair', ja: '早くカットできる順' },
  inChair: {
    en: (count: number) => `In the chair in about ${count} min`,
    ja: (count: number) => `約${count}分後にカット開始`,
  },
  waitOnly: {
    en: (count: number) => `About ${count} min, plus travel`,
    ja: (count: number) => `約${count}分（移動時間を除く）`,
  },
  favourites: { en: 'Favourites', ja: 'お気に入り' },
  noFavourites: { en: 'No favourites yet', ja: 'お気に入りはまだありません' },
  noFavouritesAdvice: {
    en: 'Open a store and tap its star.',
    ja: '店舗のページで星をタップすると追加できます。',
  },
  noMatch: { en: 'No store matches', ja: '該当する店舗がありません' },
  noMatchAdvice: { en: 'Try part of its name or address.', ja: '店名や住所の一部で検索してください。' },
});
