import { defineConfig } from 'vite';

// Libraries ship their react-native-web implementations in `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // Two servers cannot share a cache, and the tests start their own.
  cacheDir: `../../node_modules/.vite/${mode}`,
  server: { host: '127.0.0.1' },
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // react-native-progress has JSX in .js files.
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
}));
