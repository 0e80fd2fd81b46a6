import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

import { lazyImports } from './lazyImports';

const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

// Libraries ship their own `.web` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// What these files import is most of the app, and little of it is needed for the first screen.
const GATEWAYS = /\/(AppStack|OpenTeamTabs|i18n\/translator|captureView)\.tsx?$/;

// Every other path opens the app, as the server's links do on a phone.
const SERVER_PATHS =
  '^/(auth|account|teams|matches|media|answer|calendar|unsubscribe|privacy|terms|delete-account|health|ready|openapi\\.json)([/?]|$)';

type Preview = {
  host?: string;
  port?: number;
  apiUrl?: string;
  mode?: 'development' | 'production' | 'fake';
};

/** Vite's settings for the app in a browser, at the same address as its server. */
export function previewConfig({
  host = '127.0.0.1',
  port,
  apiUrl,
  mode = 'development',
}: Preview): InlineConfig {
  const serving = {
    host,
    port,
    strictPort: true,
    proxy: apiUrl ? { [SERVER_PATHS]: apiUrl } : undefined,
  };
  return {
    configFile: false,
    mode,
    root: fromRoot('dev/web'),
    logLevel: 'error',
    plugins: [react(), lazyImports(GATEWAYS)],
    define: { global: 'globalThis', __DEV__: mode !== 'production' },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@(ui|data|domain)\//, replacement: fromRoot('src/$1/') },
      ],
    },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
      outDir: fromRoot('out/preview'),
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      // One file, as on a phone, so that nothing is missing offline.
      rolldownOptions: { moduleTypes, output: { codeSplitting: false } },
    },
    server: serving,
    preview: serving,
  };
}
