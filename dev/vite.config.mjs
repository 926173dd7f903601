import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {createPrintPdfPlugin} from './plugins/printPdf.mjs';

// The navigation libraries ship `.web.js` files. The app itself has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [react(), createPrintPdfPlugin()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  server: {host: '127.0.0.1'},
  build: {
    outDir: `../build/preview-${mode}`,
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
}));
