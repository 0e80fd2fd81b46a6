import type { ComponentType } from 'react';

export type AdSlot = {
  /** Kept free from the start, so that nothing jumps when the banner loads. */
  height: number;
  Banner: ComponentType;
};
