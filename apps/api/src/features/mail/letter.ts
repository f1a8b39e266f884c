import { paletteFor } from '@salon/frontend/palette';
import { html } from 'hono/html';

export interface Letterhead {
  name: string;
  accent: string;
  logoUrl: string | null;
  /** Only addresses below this become links, since a text may quote a stranger. */
  publicUrl: string;
}

/** A mail's text under the chain's name, logo and colour. Mail programs keep only styles that are written inline. */
export async function letter(
  { name, accent, logoUrl, publicUrl }: Letterhead,
  text: string,
): Promise<string> {
  const colors = paletteFor(accent).light;
  const lines = text
    .split('\n')
    .map((line) =>
      line.startsWith(`${publicUrl}/`) && !/\s/.test(line)
        ? html`<a href="${line}" style="color:${colors.accent}">${line}</a><br>`
        : html`${line}<br>`,
    );
  const logo =
    logoUrl &&
    html`<img src="${publicUrl}${logoUrl}" alt="" height="40" style="vertical-align:middle;margin-right:12px">`;
  return String(
    await html`<!doctype html>
<body style="margin:0;padding:16px;background:${colors.ground}">
<div style="max-width:520px;margin:auto;padding:24px;border-top:6px solid ${accent};background:${colors.paper};color:${colors.ink};font:16px/1.6 system-ui,sans-serif;overflow-wrap:anywhere">
<p style="margin:0 0 16px;font-size:20px;font-weight:700">${logo}${name}</p>
${lines}
</div>
</body>`,
  );
}
