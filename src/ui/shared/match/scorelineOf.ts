export const scorelineOf = (score: { teamScore: number; opponentScore: number }) =>
  `${score.teamScore}–${score.opponentScore}`;
