import type { BrowserContext } from '@playwright/test';

/** Collects what no page may do: throw, break the content policy, or reach for an outside host. */
export function watchPages(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (event) => problems.push(`Page error: ${event.error().stack ?? event.error()}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (/^https?:$/.test(protocol) && hostname !== '127.0.0.1')
      problems.push(`Outside request: ${request.url()}`);
  });
}
