import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname, join, sep } from 'node:path';
import type { Handler } from 'hono';
import { accepts } from 'hono/accepts';
import { getMimeType } from 'hono/utils/mime';
import { pageHeaders } from './security-headers.ts';

const SUFFIXES = { br: '.br', gzip: '.gz', identity: '' };
type Encoding = keyof typeof SUFFIXES;

/** The build tools put a hash of the content into these files' names. */
const HASHED = /^\/(_expo\/static|assets)\//;

interface Site {
  /** Where it is served, with no closing slash. */
  base: string;
  folder: string;
  /** The origins that its pages may load pictures and data from. */
  outsideOrigins: readonly string[];
}

interface Loaded {
  bytes: Uint8Array<ArrayBuffer>;
  etag: string;
}

async function load(path: string): Promise<Loaded> {
  const bytes = await readFile(path);
  return { bytes, etag: `"${createHash('sha1').update(bytes).digest('base64url')}"` };
}

/**
 * Serves a built single-page app from memory, in the encodings that the build prepared. Only files found at
 * start are ever read, so no request can name one outside the folder.
 */
export function serveWebFiles({ base, folder, outsideOrigins }: Site): Handler {
  if (!existsSync(join(folder, 'index.html')))
    return (c) => c.text('These pages are not built. Run: npm run build', 404);

  const names = new Set(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => `/${name.replaceAll(sep, '/')}`),
  );
  const pages = [...names].filter((name) => name.endsWith('.html'));
  const html = pages.map((name) => readFileSync(join(folder, name), 'utf8')).join('');
  const security = pageHeaders(html, outsideOrigins);
  const loaded = new Map<string, Loaded>();

  return async (c) => {
    const path = c.req.path.slice(base.length);
    if (path === '') return c.redirect(`${base}/`, 308);
    // A missing script or picture must not be answered with a page, which a cache would then keep.
    if (!names.has(path) && (HASHED.test(path) || getMimeType(extname(path)))) return c.notFound();
    // A folder with a page of its own, such as the kiosk's, answers for everything below it.
    const name = [path, `/${path.split('/')[1]}/index.html`].find((each) => names.has(each)) ?? '/index.html';

    const supports = (Object.keys(SUFFIXES) as Encoding[]).filter((each) => names.has(name + SUFFIXES[each]));
    const encoding = accepts(c, {
      header: 'Accept-Encoding',
      supports,
      default: 'identity',
      // Browsers list gzip first, though Brotli is smaller.
      match: (offers) =>
        supports.find((each) => offers.some(({ type, q }) => type === each && q > 0)) ?? 'identity',
    }) as Encoding;
    const variant = name + SUFFIXES[encoding];
    const file = loaded.get(variant) ?? (await load(join(folder, variant)));
    loaded.set(variant, file);

    const headers = {
      ...security,
      'content-type': getMimeType(name) ?? 'application/octet-stream',
      'cache-control': HASHED.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
      vary: 'accept-encoding',
      etag: file.etag,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    };
    return c.req.header('if-none-match')?.includes(file.etag)
      ? new Response(null, { status: 304, headers })
      : new Response(file.bytes, { headers });
  };
}
