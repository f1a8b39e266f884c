/** Every refusal's code, with its HTTP status. Apps word a refusal from its code, never from its message. */
export const ERROR_STATUS = {
  invalid_request: 400,
  barcode_invalid: 400,
  import_invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  store_unknown: 409,
  ticket_wrong_day: 409,
  ticket_not_issued: 409,
  ticket_not_served: 409,
  ticket_already_used: 409,
  daily_limit_reached: 409,
  survey_not_open: 409,
  ticket_expired: 409,
  already_answered: 409,
  month_not_over: 409,
  no_prizes: 409,
  voucher_already_redeemed: 409,
  voucher_expired: 409,
  already_checked_in: 409,
  check_in_closed: 409,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type ErrorDetails = Readonly<Record<string, unknown>>;

/** A coded "no" from the server: thrown by operations, sent as `{error}`, and thrown again by the client. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** No usable reply arrived. A write may or may not have happened. */
export class Unreachable extends Error {
  constructor(cause: unknown) {
    super('The server could not be reached', { cause });
    this.name = 'Unreachable';
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

/** Whether the same request may succeed later. */
export function isTemporary(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof Refusal && ERROR_STATUS[error.code] >= 500);
}
