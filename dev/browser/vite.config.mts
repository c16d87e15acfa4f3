import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { coastlines } from './device/map/coastlinesPlugin.mts';
import { worklets } from './workletsPlugin.mts';

/** Libraries ship their browser code as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    // With no backend behind it, a request to the API must fail rather than get the page.
    appType: 'mpa',
    cacheDir: '../../.cache/vite',
    clearScreen: false,
    plugins: [worklets(), react(), coastlines()],
    define,
    resolve: {
      // Vite's default adds `jsnext:main`, which gives moment's locales a second copy of moment.
      mainFields: ['browser', 'module'],
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
    build: {
      outDir: '../../.cache/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
  };
});
