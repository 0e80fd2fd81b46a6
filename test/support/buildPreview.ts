import { build } from 'vite';

import { previewConfig } from '../../dev/previewConfig';

/** With NODE_ENV=development the build keeps React's warnings, each of which then fails its test. */
export default async function buildPreview() {
  await build(
    previewConfig({ mode: process.env.NODE_ENV === 'development' ? 'development' : 'production' }),
  );
}
