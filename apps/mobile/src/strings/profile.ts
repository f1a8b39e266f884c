import { defineStrings } from '@salon/frontend/strings';

export const genderStrings = defineStrings({
  label: { en: 'Gender', ja: '性別' },
  female: { en: 'Female', ja: '女性' },
  male: { en: 'Male', ja: '男性' },
  other: { en: 'Other', ja: 'その他' },
  unstated: { en: 'Prefer not to say', ja: '回答しない' },
});

export const ageBandStrings = defineStrings({
  label: { en: 'Age band', ja: '年代' },
  child: { en: 'Under 10', ja: '10歳未満' },
  '10s': { en: '10s', ja: '10代' },
  '20s': { en: '20s', ja: '20代' },
  '30s': { en: '30s', ja: '30代' },
  '40s': { en: '40s', ja: '40代' },
  '50s': { en: '50s', ja: '50代' },
  '60s': { en: '60s', ja: '60代' },
  '70+': { en: '70+', ja: '70歳以上' },
});

export const styleStrings = defineStrings({
  label: { en: 'Style', ja: '髪型' },
  short: { en: 'Short', ja: 'ショート' },
  medium: { en: 'Medium', ja: 'ミディアム' },
  long: { en: 'Long', ja: 'ロング' },
  buzz: { en: 'Buzz', ja: '坊主' },
  other: { en: 'Other', ja: 'その他' },
});
