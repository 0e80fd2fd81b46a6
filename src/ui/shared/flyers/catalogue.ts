import type { FlyerTemplate } from './template';
import { Derby } from './templates/Derby';
import { Floodlights } from './templates/Floodlights';
import { FullTime } from './templates/FullTime';
import { Scoreboard } from './templates/Scoreboard';
import { StarCards } from './templates/StarCards';
import { TeamSheet } from './templates/TeamSheet';

/** In the order that the Studio shows them. Each type starts with a free one. */
export const TEMPLATES: FlyerTemplate[] = [
  { id: 'floodlights', type: 'match', premium: false, Layout: Floodlights },
  { id: 'derby', type: 'match', premium: true, Layout: Derby },
  { id: 'teamSheet', type: 'players', premium: false, Layout: TeamSheet },
  { id: 'starCards', type: 'players', premium: true, isStar: true, Layout: StarCards },
  { id: 'fullTime', type: 'result', premium: false, Layout: FullTime },
  { id: 'scoreboard', type: 'result', premium: true, Layout: Scoreboard },
];
