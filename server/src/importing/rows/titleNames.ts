import { cutsAt, type Names, type Title } from '../cells/title';
import { isLabel, isMatchWord } from '../cells/words';

const ASIDE = / [-–—@] | at |, | (?=\()/g;

/** "Match A - B" opens with a word of no team if every title does. */
function withoutSharedWord(all: Names[][]): Names[][] {
  const openings = new Set(all.flat().map(([first]) => /^\S+ /.exec(first)?.[0] ?? ''));
  const [word = ''] = openings;
  if (openings.size > 1 || !isMatchWord(word)) return all;
  return all.map(cuts => cuts.map(([first, second]) => [first.slice(word.length), second]));
}

/** "A · B" and "A-B" are cut at marks that labels and names have too. One team in most titles bears it out. */
function cutsAtWeakMarks(titles: Title[]): Names[][] | undefined {
  return [/ [·•|] /g, /-/g]
    .map(mark => titles.map(({ text }) => cutsAt(text.split(', ')[0] ?? '', mark)))
    .find(all =>
      [...countNames(all)].some(
        ([name, count]) => !isLabel(name) && count > Math.max(1, all.length / 2),
      ),
    );
}

function countNames(all: Names[][]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const name of all.flat(2)) counts.set(name, (counts.get(name) ?? 0) + 1);
  return counts;
}

/** The two teams of each title. Where one title leaves that open, the names in the others decide. */
export function namesInTitles(titles: Title[]): (Names | undefined)[] {
  // Where matches are written with "vs", "Our team - Picture day" is not one.
  const worded = titles.filter(({ cuts, isVague, score }) => cuts.length > 0 && !isVague && !score);
  const known = new Set(worded.flatMap(({ cuts }) => cuts.flat()));
  const usesWords = worded.length > 2 * titles.filter(({ isVague }) => isVague).length;
  const given = titles.map(({ cuts, isVague }) =>
    isVague && usesWords ? cuts.filter(names => names.every(name => known.has(name))) : cuts,
  );
  const all = withoutSharedWord(
    given.flat().length > 0 ? given : (cutsAtWeakMarks(titles) ?? given),
  );
  const counts = countNames(all);
  const weight = (names: Names) => names.reduce((sum, name) => sum + (counts.get(name) ?? 0), 0);
  const chosen = all.map(cuts => cuts.toSorted((a, b) => weight(b) - weight(a))[0]);

  // In "A vs B - Mill Lane" the team is B, if other titles open with B.
  const firsts = new Set(chosen.map(names => names?.[0]));
  const withoutEnding = (name: string) =>
    [name, ...cutsAt(name, ASIDE).map(([start]) => start)].find(each => firsts.has(each)) ?? name;
  const seconds = new Set(chosen.map(names => names && withoutEnding(names[1])));
  const withoutOpening = (name: string) =>
    [name, ...cutsAt(name, ASIDE).map(([, end]) => end)].find(each => seconds.has(each)) ?? name;
  return chosen.map(names => names && [withoutOpening(names[0]), withoutEnding(names[1])]);
}
