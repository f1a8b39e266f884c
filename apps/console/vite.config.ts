import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { build, defineConfig, type InlineConfig } from 'vite';
import { writeOfflineCopy } from './offline-copy.ts';

const TABLET_PAGES = ['kiosk', 'counter', 'board'];
const DIST = resolve(import.meta.dirname, 'dist');

/** Built apart, so that it shares no script with the console and carries only what it calls. */
const TICKET_PAGE: InlineConfig = {
  configFile: false,
  root: resolve(import.meta.dirname, 'ticket'),
  base: '/t/',
  build: { outDir: resolve(DIST, 'ticket'), emptyOutDir: true, modulePreload: false },
};

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: { rolldownOptions: { input: ['index.html', ...TABLET_PAGES.map((page) => `${page}/index.html`)] } },
  builder: {
    async buildApp(builder) {
      for (const environment of Object.values(builder.environments)) await builder.build(environment);
      await writeOfflineCopy(DIST, TABLET_PAGES);
      await build(TICKET_PAGE);
    },
  },
  // For `npx vite` beside a running server.
  server: { proxy: { '/api': process.env.SALON_URL ?? 'http://127.0.0.1:3000' } },
});
