import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { bibleAsset } from './web/build/bibleAsset';
import { engineAssets } from './web/build/engineAssets';
import { offline } from './web/build/offline';
import { worklets } from './web/build/worklets';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command, mode }) => ({
  root: 'web',
  base: './',
  plugins: [worklets(), react(), bibleAsset(), engineAssets(), offline()],
  define: {
    __DEV__: String(command === 'serve'),
    __GOOGLE_CLIENT_ID__: JSON.stringify(process.env.GOOGLE_CLIENT_ID ?? ''),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [worklets()] },
  },
  build: {
    // Only the test build can be pointed at a stand-in for Google Drive.
    outDir: mode === 'test' ? '../out/test-app' : '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  worker: { format: 'es' },
}));
