/** Artwork is laid out in points, and exported at two pixels to the point. */
export const PIXELS_PER_POINT = 2;
export const WIDTH = 540;

export type Size = { width: number; height: number };

export const FLYER_SIZES = ['post', 'story'] as const;
export type FlyerSize = (typeof FLYER_SIZES)[number];

export type Canvas = Size & {
  /** Text keeps this far from the top and bottom, where a story has its viewer's controls. */
  inset: number;
  /** The one of two measures that is meant for this size. */
  pick(post: number, story: number): number;
};

export const CANVASES: Record<FlyerSize, Canvas> = {
  post: { width: WIDTH, height: 675, inset: 34, pick: post => post },
  story: { width: WIDTH, height: 960, inset: 88, pick: (_post, story) => story },
};
