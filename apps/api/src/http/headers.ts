/** On every reply of the API, which is data: never a page to render or to frame. */
export const API_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
} as const;

export const JSON_TYPE = 'application/json; charset=utf-8';
