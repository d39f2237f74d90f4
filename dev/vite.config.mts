import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiOrigin = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../assets',
  cacheDir: `../node_modules/.vite/preview-${port}`,
  plugins: [
    rnw({
      // A browser has no UI thread, so only the app's worklets need compiling, for their dependencies.
      babel: id => ({
        plugins: id.includes('node_modules')
          ? []
          : ['react-native-worklets/plugin'],
      }),
    }),
  ],
  // Imported lazily: discovering it at run time would reload the page.
  optimizeDeps: { include: ['pdfjs-dist'] },
  build: { chunkSizeWarningLimit: 4000, reportCompressedSize: false },
  server: {
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiOrigin,
        ws: true,
        rewrite: path => path.replace('/api', ''),
      },
      // The API's web pages, shown in the web view, use root-relative addresses.
      '^/(portal|web|files)/': apiOrigin,
    },
  },
  preview: { port },
});
