import type { Outcome } from '@turnout/core/model/match';
import type { Team } from '@turnout/core/model/team';

export const MOST_STARS = 3;

/** `mark` goes on the shirt: the number, or else the initials. */
export type FlyerPlayer = {
  id: string;
  name: string;
  number: number | null;
  mark: string;
  photoUrl: string | null;
};

export type Star = FlyerPlayer & { figures: { count: number; label: string }[] };

/** All that a template may show, already worded. The invite code is left out on purpose. */
export type FlyerContent = {
  team: Pick<Team, 'name' | 'color' | 'crestUrl' | 'sport'>;
  opponent: string;
  side: string;
  venue: string;
  when: Record<'kickOff' | 'day' | 'longDay' | 'date' | 'time', string>;
  players: FlyerPlayer[];
  /** The lead comes first. With nobody picked, the team itself stands in. */
  stars: [Star, ...Star[]];
  /** Names the year that the stars' figures are for. Empty if they have none. */
  figuresCaption: string;
  result: {
    teamScore: number;
    opponentScore: number;
    outcome: Outcome;
    scorers: (FlyerPlayer & { goals: number })[];
    playerOfMatch?: FlyerPlayer;
  };
};
