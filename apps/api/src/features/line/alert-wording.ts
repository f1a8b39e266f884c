import { CARD_LANGUAGES, type CardLanguage } from '@salon/domain/charts/card-languages';
import type { ClosedReason, ClosureReason } from '@salon/domain/line/check-in';
import type { Wording } from '../push/outbox.ts';
import type { StoreLine } from './store-line.ts';

// The translations are model-written. A ticket's page speaks the card's six languages, and the app two.

type PlaceAlert = 'next' | 'called_off' | 'open_after_all' | 'day_ended' | ClosureReason;
export type LineAlert = PlaceAlert | 'leave' | `booking_${ClosedReason}`;

type Words = Record<CardLanguage, string>;

function words(en: string, ja: string, hans: string, hant: string, ko: string, es: string): Words {
  return { en, ja, 'zh-Hans': hans, 'zh-Hant': hant, ko, es };
}

/** For what only the app is told. */
function appWords(en: string, ja: string): Words {
  return words(en, ja, en, en, en, en);
}

const NUMBER = words(
  'Number # at @.',
  '@、受付番号#番です。',
  '@，#号。',
  '@，#號。',
  '@, #번입니다.',
  'Número # en @.',
);
const STORE = appWords('@.', '@。');
const CLOSED = words(
  'The store has closed',
  '本日の営業は終了しました',
  '本店已停止营业',
  '本店已停止營業',
  '영업이 종료되었습니다',
  'El local ha cerrado',
);
const CANCELLED = words(
  'Your place is cancelled, with no penalty.',
  '受付は取り消しになりました。ペナルティはありません。',
  '您的排号已取消，不会留下记录。',
  '您的號碼已取消，不會留下紀錄。',
  '접수가 취소되었으며 불이익은 없습니다.',
  'Tu turno se ha cancelado, sin penalización.',
);
const NOT_BOOKED = appWords('Your booked time is cancelled', '時間指定の受付ができませんでした');

function closedFor(reason: Words): Words[] {
  return [CLOSED, NUMBER, reason, CANCELLED];
}

function notBooked(en: string, ja: string): Words[] {
  return [NOT_BOOKED, STORE, appWords(en, ja)];
}

/** A title, and then the sentences of the body. */
const ALERTS: Record<LineAlert, Words[]> = {
  next: [
    words(
      "You're next",
      '次の番です',
      '下一位就是您',
      '下一位就是您',
      '다음 차례입니다',
      'Eres el siguiente',
    ),
    NUMBER,
  ],
  leave: [
    appWords('Leave now', 'そろそろ出発してください'),
    STORE,
    appWords('Set out now to be there for your turn.', '今出発すると順番に間に合います。'),
  ],
  called_off: [
    CLOSED,
    NUMBER,
    words(
      'Its hours have changed, and you may not be served today.',
      '営業時間が変更されたため、本日はご案内できない場合があります。',
      '营业时间有变，今天可能无法为您服务。',
      '營業時間有變，今天可能無法為您服務。',
      '영업시간이 변경되어 오늘은 안내가 어려울 수 있습니다.',
      'Su horario ha cambiado y puede que hoy no te atiendan.',
    ),
  ],
  open_after_all: [
    words(
      'Your place still stands',
      '受付は有効です',
      '您的排号仍然有效',
      '您的號碼仍然有效',
      '접수는 유효합니다',
      'Tu turno sigue en pie',
    ),
    NUMBER,
  ],
  day_ended: [CLOSED, NUMBER, CANCELLED],
  other: [CLOSED, NUMBER, CANCELLED],
  full_for_today: closedFor(
    words(
      'It is full for today.',
      '本日は定員に達しました。',
      '今日已满。',
      '今日已額滿。',
      '오늘은 마감되었습니다.',
      'Está completo por hoy.',
    ),
  ),
  short_of_staff: closedFor(
    words(
      'It is short of staff.',
      'スタッフが不足しています。',
      '人手不足。',
      '人手不足。',
      '직원이 부족합니다.',
      'Falta personal.',
    ),
  ),
  equipment: closedFor(
    words(
      'Its equipment has failed.',
      '設備に不具合が生じました。',
      '设备出现故障。',
      '設備發生故障。',
      '설비에 문제가 생겼습니다.',
      'Hay una avería.',
    ),
  ),
  weather: closedFor(
    words(
      'This is because of the weather.',
      '悪天候のためです。',
      '因天气原因。',
      '因天候因素。',
      '기상 악화 때문입니다.',
      'Es por el mal tiempo.',
    ),
  ),
  emergency: closedFor(
    words(
      'There is an emergency.',
      '緊急事態のためです。',
      '因紧急情况。',
      '因緊急狀況。',
      '긴급 상황 때문입니다.',
      'Hay una emergencia.',
    ),
  ),
  booking_no_counter: notBooked('It no longer takes check-ins.', 'この店舗はアプリでの受付を終了しました。'),
  booking_store_closed: notBooked('It is closed at that time.', 'その時間は営業していません。'),
  booking_closed_now: notBooked('It has closed early today.', '本日は臨時で営業を終了しました。'),
  booking_past_last_admission: notBooked(
    'That is after its last admission.',
    '最終受付の時刻を過ぎています。',
  ),
  booking_paused: notBooked('It has paused admissions.', '受付を一時停止しています。'),
  booking_counter_offline: notBooked(
    'Its counter cannot be reached. You can still walk in.',
    '店舗と通信できません。店頭での受付はご利用いただけます。',
  ),
  booking_past_closing: notBooked(
    'The wait would run past closing time.',
    '順番が閉店時刻を過ぎる見込みです。',
  ),
  booking_line_full: notBooked('Its line is full.', '受付が定員に達しています。'),
  booking_too_many_on_the_way: notBooked(
    'Too many people are on their way. You can still walk in.',
    'アプリでの受付が上限に達しています。店頭での受付はご利用いただけます。',
  ),
};

export function wordAlert(alert: LineAlert, store: StoreLine['store'], number?: number): Wording {
  const wording = CARD_LANGUAGES.map((language) => {
    const name = (store.nameTranslations as Partial<Words>)[language] || store.name;
    const [title, ...sentences] = ALERTS[alert].map((each) =>
      each[language].replace(/[#@]/g, (mark) => (mark === '#' ? String(number) : name)),
    );
    return [language, { title, body: sentences.join(/^(ja|zh)/.test(language) ? '' : ' ') }];
  });
  return Object.fromEntries(wording) as Wording;
}
