import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

// Set by startServices in scripts/support/services.ts.
const {API_PORT, PREVIEW_PORT} = process.env;

// Concurrent instances share neither a cache nor a build.
const workDirectory =
  process.env.PREVIEW_WORK_DIRECTORY ??
  path.resolve(`node_modules/.vite/${PREVIEW_PORT}`);

// '.web.js' resolves the browser builds that the libraries ship.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-animatable, a dependency of react-native-modal, ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Compiles the app's Reanimated worklets, as babel.config.js does for Metro. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: {exclude: /node_modules/}, code: 'react-native-reanimated'},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: path.join(import.meta.dirname, 'preview'),
  cacheDir: path.join(workDirectory, 'cache'),
  plugins: [workletsPlugin],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: path.join(workDirectory, 'dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // The libraries' 'use client' directives apply only to server rendering.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  logLevel: 'warn',
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${API_PORT}`,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
  preview: {port: Number(PREVIEW_PORT)},
}));
