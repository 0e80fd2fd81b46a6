import { resolve } from 'node:path';

import getPort from 'get-port';
import { build, mergeConfig, preview } from 'vite';

import { previewConfig } from '../../dev/previewConfig';
import { test as journey } from './journey';

export const test = journey.extend({
  proofsUrl: [
    async ({ browserName: _ }, provide, { parallelIndex }) => {
      const port = await getPort({ host: '127.0.0.1' });
      const config = mergeConfig(previewConfig({ port, mode: 'production' }), {
        root: resolve('dev/web/flyers'),
        build: { outDir: resolve(`out/proofs/${parallelIndex}`) },
      });
      await build(config);
      const site = await preview(config);
      await provide(`http://127.0.0.1:${port}/`);
      await site.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Draws every template in both sizes from one of the samples, and gives their locator. */
  openProofs: async ({ page, proofsUrl }, provide) => {
    await provide(async (sample, locale = 'en-GB') => {
      await page.goto(`${proofsUrl}?${new URLSearchParams({ sample, locale })}`);
      const proofs = page.locator('section');
      await proofs.first().waitFor();
      await page.evaluate(() => document.fonts.ready);
      return proofs;
    });
  },
});
