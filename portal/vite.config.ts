import { existsSync, readdirSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const port = Number(process.env.PORTAL_PORT ?? 5174);
const apiPort = Number(process.env.API_PORT ?? 8000);

// Every `<name>/index.html` is a public page, served at `/portal/<name>/`.
const publicPageEntries = readdirSync(import.meta.dirname)
  .filter(name => name !== 'dist')
  .map(name => `${name}/index.html`)
  .filter(path => existsSync(`${import.meta.dirname}/${path}`));

const server = {
  port,
  strictPort: true,
  // Every path except the root, which Vite redirects to the base, and the base itself.
  proxy: { '^/(?!$|portal(/|$))': `http://127.0.0.1:${apiPort}` },
};

export default defineConfig({
  base: '/portal/',
  appType: 'mpa',
  plugins: [react()],
  server,
  preview: server,
  build: {
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { input: ['index.html', ...publicPageEntries] },
  },
});
