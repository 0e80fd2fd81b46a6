import { countSets, readFigure, readScore, type Score } from '../cells/score';
import { isNo, isYes, sideReaderFor, type Side } from '../cells/side';
import { readOpponent, readTitle, takeBrackets, type Names } from '../cells/title';
import type { Row } from '../files/sheet';
import { cellOf, headerOf, type Table } from '../table/findTable';
import { headerRank } from '../table/headers';
import { namesInTitles } from './titleNames';

/** Who plays in a row, before it is known which team is ours. */
export type Matchup = {
  row: Row;
  /** In the order written. The first is empty where only the opponent is named. */
  names?: Names;
  firstSide?: Side;
  ourSide?: Side;
  /** `first` says whose figure comes first, if the file does. `isCounted`: from each set's points. */
  score?: { figures: Score; first?: 'named' | 'home' | 'ours'; isCounted?: boolean };
};

function scoreIn(table: Table, { row, names }: Matchup, inTitle?: Score): Matchup['score'] {
  const pairs = [
    ['home' in table.layout ? 'named' : 'home', 'homeScore', 'awayScore'],
    ['team' in table.layout ? 'named' : 'ours', 'teamScore', 'opponentScore'],
  ] as const;
  for (const [first, ...roles] of pairs) {
    const [one, other] = roles.map(role => readFigure(cellOf(table, row, role)));
    if (one !== undefined && other !== undefined) return { figures: [one, other], first };
  }
  const written = readScore(cellOf(table, row, 'score')) ?? inTitle;
  const figures = written ?? countSets(cellOf(table, row, 'score'));
  return figures && { figures, first: names?.[0] ? 'named' : undefined, isCounted: !written };
}

export function readMatchups(table: Table): Matchup[] {
  const { rows, layout, headers } = table;
  const sideOf = sideReaderFor([...headers, ...rows.map(row => cellOf(table, row, 'side'))]);
  const asksIfHome = headerRank(headerOf(table, 'side'), 'side') === 1;
  // Between two teams, a column of "@" is left empty where the first is at home.
  const marksVisits = 'team' in layout && rows.some(row => cellOf(table, row, 'side') === '@');
  const scored = (matchup: Matchup, inTitle?: Score) => ({
    ...matchup,
    score: scoreIn(table, matchup, inTitle),
  });

  function statedSide(row: Row): Side | undefined {
    const [side, venue] = [cellOf(table, row, 'side'), cellOf(table, row, 'venue')];
    if (marksVisits && !side) return 'home';
    if (asksIfHome && (isYes(side) || isNo(side))) return isYes(side) ? 'home' : 'away';
    return sideOf(side) ?? (venue.length > 1 ? sideOf(venue) : undefined);
  }

  if ('home' in layout && 'away' in layout) {
    return rows.map(row => {
      // A question mark keeps a missing home team from reading as "only the opponent is named".
      const nameIn = (role: Side) => takeBrackets(cellOf(table, row, role), sideOf).text || '?';
      const ourSide = sideOf(cellOf(table, row, 'side'));
      return scored({ row, names: [nameIn('home'), nameIn('away')], firstSide: 'home', ourSide });
    });
  }

  if ('opponent' in layout) {
    return rows.map(row => {
      const { name, ourSide, ledSide, score } = readOpponent(
        cellOf(table, row, 'opponent'),
        sideOf,
      );
      const firstSide = statedSide(row) ?? ourSide ?? ledSide;
      return scored({ row, names: [cellOf(table, row, 'team'), name], firstSide }, score);
    });
  }

  const titles = rows.map(row => ({ row, ...readTitle(cellOf(table, row, 'title'), sideOf) }));
  const names = namesInTitles(titles);
  return titles.map(({ row, firstSide, ourSide, score }, index) =>
    scored({ row, names: names[index], firstSide, ourSide: statedSide(row) ?? ourSide }, score),
  );
}
