export const SPORTS = [
  'soccer',
  'basketball',
  'volleyball',
  'futsal',
  'handball',
  'other',
] as const;
export type Sport = (typeof SPORTS)[number];

/** What is counted. Wording takes it as its i18next `context`. */
type ScoreUnit = 'goals' | 'points' | 'sets';

export type PitchArt = 'soccer' | 'basketball' | 'volleyball' | 'hall' | 'plain';

type SportTraits = {
  teamUnit: ScoreUnit;
  playerUnit: Exclude<ScoreUnit, 'sets'>;
  icon: string;
  durationMin: number;
  minPlayers: number;
  positions: readonly string[];
  pitch: PitchArt;
};

export const SPORT_TRAITS = {
  soccer: {
    teamUnit: 'goals',
    playerUnit: 'goals',
    icon: 'soccer',
    durationMin: 90,
    minPlayers: 11,
    positions: ['goalkeeper', 'defender', 'midfielder', 'forward'],
    pitch: 'soccer',
  },
  basketball: {
    teamUnit: 'points',
    playerUnit: 'points',
    icon: 'basketball',
    durationMin: 90,
    minPlayers: 5,
    positions: ['pointGuard', 'shootingGuard', 'smallForward', 'powerForward', 'centre'],
    pitch: 'basketball',
  },
  volleyball: {
    teamUnit: 'sets',
    playerUnit: 'points',
    icon: 'volleyball',
    durationMin: 120,
    minPlayers: 6,
    positions: ['setter', 'outsideHitter', 'middleBlocker', 'opposite', 'libero'],
    pitch: 'volleyball',
  },
  futsal: {
    teamUnit: 'goals',
    playerUnit: 'goals',
    icon: 'soccer-field',
    durationMin: 60,
    minPlayers: 5,
    positions: ['goalkeeper', 'defender', 'winger', 'pivot'],
    pitch: 'hall',
  },
  handball: {
    teamUnit: 'goals',
    playerUnit: 'goals',
    icon: 'handball',
    durationMin: 75,
    minPlayers: 7,
    positions: ['goalkeeper', 'wing', 'back', 'linePlayer'],
    pitch: 'hall',
  },
  other: {
    teamUnit: 'points',
    playerUnit: 'points',
    icon: 'whistle-outline',
    durationMin: 90,
    minPlayers: 6,
    positions: [],
    pitch: 'plain',
  },
} as const satisfies Record<Sport, SportTraits>;
