import fc from 'fast-check';

import { contrast } from '../theme/colors';
import { flyerPalette, GOLD, PAPER, rivalColor, WHITE } from './palette';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);

test('text is readable on its ground for any team colour', () => {
  fc.assert(
    fc.property(anyColor, color => {
      const { team, onTeam, pattern, block, onBlock, dark, deep, bright, strong } =
        flyerPalette(color);
      const onNight = [WHITE, GOLD, bright].flatMap(text => [
        [text, dark],
        [text, deep],
      ]);
      const pairs = [
        [onTeam, team],
        [onTeam, pattern],
        [onBlock, block],
        [strong, PAPER],
        [WHITE, rivalColor(color)],
        ...onNight,
      ];
      expect(pairs.filter(([text, ground]) => !(contrast(text, ground) >= 4.5))).toEqual([]);
    }),
    {
      seed: 1,
      numRuns: 500,
      examples: [['#FFFFFF'], ['#FFFF00'], ['#000000'], ['#777777'], ['#0000FF']],
    },
  );
});
