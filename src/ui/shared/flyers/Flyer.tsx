import { memo } from 'react';

import { CANVASES, WIDTH, type FlyerSize } from './canvas';
import type { FlyerContent } from './content/content';
import { flyerPalette } from './palette';
import { Scaled } from './parts/Scaled';
import type { FlyerTemplate } from './template';

export type FlyerDesign = { template: FlyerTemplate; content: FlyerContent; size: FlyerSize };

/** Without `width` it is unscaled, as a capture needs it. */
export const Flyer = memo(function FlyerAtWidth({
  template: { Layout },
  content,
  size,
  width = WIDTH,
}: FlyerDesign & { width?: number }) {
  const canvas = CANVASES[size];
  return (
    <Scaled size={canvas} width={width}>
      <Layout content={content} canvas={canvas} palette={flyerPalette(content.team.color)} />
    </Scaled>
  );
});
