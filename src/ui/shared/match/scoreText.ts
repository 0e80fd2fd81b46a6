export const scoreText = (score: { teamScore: number; opponentScore: number }) =>
  `${score.teamScore}–${score.opponentScore}`;
