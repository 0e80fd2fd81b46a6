export const sharing = {
  when: '{{day}} at {{time}}',
  whenAbroad: '{{day}} at {{time}} ({{city}} time)',
  cancelled: 'Cancelled: {{fixture}}',
  score: '{{team}} {{teamScore}}–{{opponentScore}} {{opponent}}',
  goals: 'Scorers: {{names}}',
  assists: 'Assists: {{names}}',
  playerOfMatch: 'Player of the match: {{name}}',
  fixtures: '{{team}}: coming matches',
};
