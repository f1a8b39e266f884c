import { CARD_LANGUAGES, type CardLanguage } from '@salon/domain/charts/card-languages';
import type { ClosureReason } from '@salon/domain/line/check-in';
import { isNoWait, type WaitRange } from '@salon/domain/line/wait-estimate';
import type { Language } from '@salon/domain/people/profile';
import { type Translations, translated } from '@salon/domain/text/translations';

/** In the order of `CARD_LANGUAGES`, with `{}` for each value in turn. The translations are model-written. */
export type Phrase = readonly [en: string, ja: string, hans: string, hant: string, ko: string, es: string];

export type Say<T> = (key: keyof T, ...values: (string | number)[]) => string;

export function sayIn<T extends Record<string, Phrase>>(table: T, language: CardLanguage): Say<T> {
  return (key, ...values) =>
    String(table[key]?.[CARD_LANGUAGES.indexOf(language)]).replaceAll('{}', () => String(values.shift()));
}

/** What the kiosk, the printed ticket and the ticket's page all say. */
// biome-ignore format: one line a phrase
export const LINE_PHRASES = {
  language: ['Language', '言語', '语言', '語言', '언어', 'Idioma'],
  yourNumber: ['Your number', '受付番号', '您的号码', '您的號碼', '대기 번호', 'Su número'],
  ahead: ['{} ahead of you', '前に{}人', '前面有{}人', '前面有{}人', '앞에 {}명', '{} por delante'],
  waitingCount: ['{} waiting', '{}人待ち', '{}人等候', '{}人等候', '{}명 대기', '{} en espera'],
  range: ['{}–{} min', '{}〜{}分', '{}–{}分钟', '{}–{}分鐘', '{}~{}분', '{}–{} min'],
  noWait: ['Right away', 'すぐご案内', '无需等候', '無需等候', '바로 안내', 'Sin espera'],
  offline: ['No connection', '接続できません', '无法连接', '無法連線', '연결할 수 없습니다', 'Sin conexión'],
} satisfies Record<string, Phrase>;

// biome-ignore format: one line a phrase
export const CLOSURE_PHRASES = {
  full_for_today: ['We are full for today', '本日の受付人数に達しました', '今日名额已满', '今日名額已滿', '오늘 접수 인원이 모두 찼습니다', 'Hoy estamos completos'],
  short_of_staff: ['We are short of staff', 'スタッフ不足のため', '人手不足', '人手不足', '직원이 부족합니다', 'Nos falta personal'],
  equipment: ['Our equipment has a fault', '設備の不具合のため', '设备故障', '設備故障', '설비에 문제가 있습니다', 'Tenemos una avería'],
  weather: ['Because of the weather', '悪天候のため', '因天气原因', '因天候因素', '기상 악화 때문입니다', 'Por el mal tiempo'],
  emergency: ['There is an emergency', '緊急事態のため', '因紧急情况', '因緊急狀況', '긴급 상황 때문입니다', 'Por una emergencia'],
  other: ['For another reason', '都合により', '因其他原因', '因其他原因', '매장 사정 때문입니다', 'Por otro motivo'],
} satisfies Record<ClosureReason, Phrase>;

const WITH_TIME = {
  time: {},
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

export function timeText(
  at: number | string,
  language: CardLanguage,
  timeZone: string,
  shown: keyof typeof WITH_TIME = 'time',
): string {
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone } as const;
  return new Date(at).toLocaleString(language === 'en' ? 'en-GB' : language, {
    ...WITH_TIME[shown],
    ...clock,
  });
}

export function waitText(wait: WaitRange, language: CardLanguage): string {
  const say = sayIn(LINE_PHRASES, language);
  return isNoWait(wait) ? say('noWait') : say('range', wait.low, wait.high);
}

/** Operators write in English and Japanese, and English serves readers of the card's other languages better. */
export function nearestLanguage(language: CardLanguage): Language {
  return language === 'ja' ? 'ja' : 'en';
}

export function operatorText(
  text: string,
  translations: Translations | undefined,
  language: CardLanguage,
): string {
  return translated(text, translations, nearestLanguage(language));
}
