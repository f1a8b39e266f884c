import { defineStrings } from '@salon/frontend/strings';

export const stationStrings = defineStrings({
  title: { en: 'Station search', ja: '最寄り駅を検索' },
  name: { en: 'Station name', ja: '駅名' },
  hint: {
    en: 'Stores are sorted from here when your location is off.',
    ja: '位置情報がオフのとき、この駅から近い順に店舗を表示します。',
  },
  nameNeeded: { en: 'Enter a station’s name', ja: '駅名を入力してください' },
  saved: { en: 'Nearest station', ja: '最寄り駅' },
  remove: { en: 'Remove', ja: '解除' },
  none: { en: 'No station found', ja: '駅が見つかりません' },
  noneAdvice: {
    en: 'Check the spelling, or add the city.',
    ja: 'つづりを確認するか、市区町村名を加えてください。',
  },
  unavailable: { en: 'Station search is unavailable', ja: '駅の検索は利用できません' },
  unavailableAdvice: {
    en: 'The map can still sort stores by your location.',
    ja: 'マップでは、現在地から近い順に店舗を探せます。',
  },
  busy: { en: 'Station search is busy', ja: '駅の検索が混み合っています' },
  busyAdvice: { en: 'Try again in a few seconds.', ja: '少し待ってから、もう一度お試しください。' },
});
