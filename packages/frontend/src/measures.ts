import { COUNTED, type Measure } from '@salon/domain/reports/figures';
import type { Formats } from './formats.ts';
import { defineStrings } from './strings.ts';

/** For the console's reports and the Monday mail. */
export const measureStrings = defineStrings({
  issued: { en: 'Customers', ja: '受付数' },
  served: { en: 'Cuts', ja: 'カット数' },
  missed: { en: 'No-shows', ja: '不在' },
  cancelled: { en: 'Walk-aways', ja: '離脱' },
  medianWaitMinutes: { en: 'Median wait', ja: '待ち時間の中央値' },
  longestWaitMinutes: { en: 'Longest wait', ja: '最長の待ち時間' },
  cutMinutes: { en: 'Cut time', ja: 'カット時間' },
  chairUsePercent: { en: 'Chair use', ja: '席の稼働率' },
  checkedInPercent: { en: 'Checked in', ja: '事前受付の割合' },
  bookedPercent: { en: 'Booked', ja: '時間予約の割合' },
  surveyPercent: { en: 'Survey response', ja: 'アンケート回答率' },
  keptPercent: { en: 'Promises kept', ja: '予告どおりの割合' },
  earlyPercent: { en: 'Called early', ja: '予告より早い' },
  latePercent: { en: 'Called late', ja: '予告より遅い' },
});

export const unitStrings = defineStrings({
  minutes: { en: ' min', ja: '分' },
  percent: { en: '%', ja: '%' },
});

export function unitOf(measure: Measure): keyof typeof unitStrings | null {
  if (COUNTED.some((counted) => counted === measure)) return null;
  return measure.endsWith('Minutes') ? 'minutes' : 'percent';
}

/** "1,204", "12.5 min" or "81%", and a dash where there was nothing to measure. */
export function formatMeasure(
  measure: Measure,
  value: number | null,
  format: Formats,
  units: Record<keyof typeof unitStrings, string>,
): string {
  if (value === null) return '–';
  const unit = unitOf(measure);
  const decimals = unit === 'minutes' && !Number.isInteger(value) ? 1 : 0;
  return format.number(value, decimals) + (unit ? units[unit] : '');
}
