import { type ErrorCode, Refusal, Unreachable } from '@salon/contract/errors';
import { defineStrings } from '@salon/frontend/strings';
import { stringsNow } from './language';

export const errorStrings = defineStrings({
  unreachable: {
    en: 'The server cannot be reached. Check your connection and try again.',
    ja: 'サーバーに接続できません。通信環境を確認して、もう一度お試しください。',
  },
  invalid_request: { en: 'Check what you entered and try again.', ja: '入力内容をご確認ください。' },
  barcode_invalid: { en: 'This is not a visit ticket', ja: '来店チケットのバーコードではありません' },
  import_invalid: { en: 'This file cannot be read.', ja: 'このファイルは読み込めません。' },
  unauthenticated: { en: 'Sign in to go on.', ja: '続けるにはログインしてください。' },
  forbidden: { en: 'This account may not do that.', ja: 'このアカウントでは実行できません。' },
  not_found: { en: 'This no longer exists.', ja: '見つかりませんでした。' },
  store_unknown: {
    en: 'This ticket is not from one of our stores',
    ja: '当チェーンの店舗のチケットではありません',
  },
  ticket_wrong_day: {
    en: 'A ticket can only be scanned on the day it is dated',
    ja: 'チケットは発行日当日のみ読み取れます',
  },
  ticket_not_issued: {
    en: 'The store did not issue this ticket',
    ja: '店舗が発行したチケットではありません',
  },
  ticket_not_served: {
    en: 'This ticket had no cut, so it earns no survey',
    ja: 'このチケットはカットを受けていないため、アンケートの対象外です',
  },
  ticket_already_used: { en: 'Ticket already used', ja: 'このチケットは使用済みです' },
  daily_limit_reached: {
    en: 'You have reached the limit of 3 tickets a day',
    ja: 'チケットは1日3枚までです',
  },
  survey_not_open: { en: 'This survey is not open yet', ja: 'このアンケートはまだ回答できません' },
  ticket_expired: { en: 'This survey has expired', ja: 'このアンケートは回答期限を過ぎました' },
  already_answered: { en: 'This survey is already answered', ja: 'このアンケートは回答済みです' },
  month_not_over: { en: 'The month is not over yet.', ja: 'この月はまだ終わっていません。' },
  no_prizes: { en: 'This month has no prizes.', ja: 'この月の賞品は未設定です。' },
  voucher_already_redeemed: { en: 'This voucher is already used.', ja: 'この引換券は使用済みです。' },
  voucher_expired: { en: 'This voucher has expired.', ja: 'この引換券は有効期限を過ぎました。' },
  already_checked_in: { en: 'You already have a place in a line.', ja: 'すでに受付済みです。' },
  check_in_closed: { en: 'Check-in is closed at this store.', ja: 'この店舗は現在受付を停止しています。' },
  conflict: {
    en: 'This was changed elsewhere. Try again.',
    ja: '別の場所で変更されました。もう一度お試しください。',
  },
  too_large: { en: 'This is too large to send.', ja: 'サイズが大きすぎて送信できません。' },
  rate_limited: {
    en: 'Too many tries. Wait a while and try again.',
    ja: '試行回数が多すぎます。しばらくしてからお試しください。',
  },
  internal: { en: 'Something went wrong. Try again.', ja: '問題が発生しました。もう一度お試しください。' },
  unavailable: {
    en: 'This is unavailable now. Try later.',
    ja: '現在ご利用いただけません。後ほどお試しください。',
  },
} as const satisfies Record<ErrorCode | 'unreachable', unknown>);

/** Any failure, in the customer's words. */
export function errorText(error: unknown): string {
  const t = stringsNow(errorStrings);
  if (error instanceof Unreachable) return t.unreachable;
  // A newer server may send a code that this release does not know.
  return error instanceof Refusal && error.code in errorStrings ? t[error.code] : t.internal;
}
