import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    rolldownOptions: { input: ['index.html', 'kiosk/index.html', 'counter/index.html', 'board/index.html'] },
  },
  // For `npx vite` beside a running server.
  server: { proxy: { '/api': process.env.SALON_URL ?? 'http://127.0.0.1:3000' } },
});
