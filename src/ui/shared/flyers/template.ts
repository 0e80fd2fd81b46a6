import type { ComponentType } from 'react';

import type { flyers } from '../i18n/locales/en/flyers';
import type { Canvas } from './canvas';
import type { FlyerContent } from './content/content';
import type { FlyerPalette } from './palette';

export const FLYER_TYPES = ['match', 'players', 'result'] as const;
export type FlyerType = (typeof FLYER_TYPES)[number];

export type LayoutProps = { content: FlyerContent; palette: FlyerPalette; canvas: Canvas };

export type FlyerTemplate = {
  /** Also the key of its name. */
  id: keyof typeof flyers.template;
  type: FlyerType;
  premium: boolean;
  /** A Star template shows the players that the manager features. */
  isStar?: boolean;
  Layout: ComponentType<LayoutProps>;
};
