import { createHash } from 'node:crypto';

/** The build tools may put a script into a page. Its hash allows that script and no other. */
function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script\b[^>]*>([^<].*?)<\/script>/gs)].map(
    ([, script = '']) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

/** For the app's and the console's files. `html` is all of a site's pages. */
export function pageHeaders(html: string, outsideOrigins: readonly string[]): Record<string, string> {
  // Photos stay on the device, as blobs.
  const pictures = ["'self'", 'blob:', 'data:', ...outsideOrigins].join(' ');
  const policy = [
    "default-src 'none'",
    // The barcode reader is WebAssembly.
    ['script-src', "'self'", "'wasm-unsafe-eval'", ...inlineScriptHashes(html)].join(' '),
    // react-native-web and Mantine write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src ${pictures}`,
    `connect-src ${pictures}`,
    "font-src 'self'",
    "media-src 'self' blob:",
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    // A ticket's or a card's link must not reach another site. A map host may check the origin.
    'referrer-policy': 'strict-origin',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy':
      'camera=(self), geolocation=(self), screen-wake-lock=(self), microphone=(), payment=()',
    // Browsers ignore it over plain HTTP.
    'strict-transport-security': 'max-age=31536000',
  };
}
