import type { FlyerTemplate } from './template';
import { BackPage } from './templates/BackPage';
import { Derby } from './templates/Derby';
import { Floodlights } from './templates/Floodlights';
import { FullTime } from './templates/FullTime';
import { Headliners } from './templates/Headliners';
import { LineUp } from './templates/LineUp';
import { Medal } from './templates/Medal';
import { Pennant } from './templates/Pennant';
import { Poster } from './templates/Poster';
import { Scoreboard } from './templates/Scoreboard';
import { StarCards } from './templates/StarCards';
import { StarCover } from './templates/StarCover';
import { StarForm } from './templates/StarForm';
import { TeamSheet } from './templates/TeamSheet';
import { Ticket } from './templates/Ticket';

/** In the order that the Studio shows them. Each type starts with a free one. */
export const TEMPLATES: FlyerTemplate[] = [
  { id: 'floodlights', type: 'match', premium: false, Layout: Floodlights },
  { id: 'poster', type: 'match', premium: false, Layout: Poster },
  { id: 'derby', type: 'match', premium: true, Layout: Derby },
  { id: 'ticket', type: 'match', premium: true, Layout: Ticket },
  { id: 'pennant', type: 'match', premium: true, Layout: Pennant },
  { id: 'teamSheet', type: 'players', premium: false, Layout: TeamSheet },
  { id: 'starCards', type: 'players', premium: true, isStar: true, Layout: StarCards },
  { id: 'lineUp', type: 'players', premium: true, Layout: LineUp },
  { id: 'starCover', type: 'players', premium: true, isStar: true, Layout: StarCover },
  { id: 'headliners', type: 'players', premium: true, Layout: Headliners },
  { id: 'starForm', type: 'players', premium: true, isStar: true, Layout: StarForm },
  { id: 'fullTime', type: 'result', premium: false, Layout: FullTime },
  { id: 'scoreboard', type: 'result', premium: true, Layout: Scoreboard },
  { id: 'backPage', type: 'result', premium: true, Layout: BackPage },
  { id: 'medal', type: 'result', premium: true, Layout: Medal },
];
