import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.js`. The app itself has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../src/assets',
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
}));
