import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Has these files run each import when it is first used, as Metro has every file do on a phone. */
export function lazyImports(files: RegExp): Plugin {
  return {
    name: 'lazy-imports',
    apply: 'build',
    enforce: 'post',
    transform: {
      filter: { id: files },
      async handler(source) {
        const result = await transformAsync(source, {
          configFile: false,
          sourceMaps: true,
          plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
