import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_URL = process.env.PREVIEW_API_URL ?? `http://${API_HOST}:8000`;
const MAIL_URL = process.env.PREVIEW_MAIL_URL ?? 'http://127.0.0.1:1080';

// Libraries ship their browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_MODULE_PATTERN =
  /\/app\/.+\.tsx$|\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|zoom-toolkit)\/.+\.(js|tsx?)$/;

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: WORKLET_MODULE_PATTERN,
        code: /worklet|useAnimated|useDerivedValue/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

function createProxy(prefix: string, target: string): ProxyOptions {
  return { target, ws: true, rewrite: path => path.slice(prefix.length) };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  // The development server pre-bundles libraries with options of their own.
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { minify: false, reportCompressedSize: false },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api/': createProxy('/api', API_URL),
      '/mail/': createProxy('/mail', MAIL_URL),
    },
  },
}));
