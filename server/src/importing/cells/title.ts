import { tidy, withoutEmoji } from '@turnout/core/wording/spelling';

import { readScore, type Score } from './score';
import { readSide, type Side, type SideReader } from './side';
import { readStatus, withStatusInBrackets } from './status';
import { isBlank, isLabel, isMatchWord, isOtherEvent } from './words';

export type Names = [string, string];

export type Title = {
  /** Without its marks, labels and score. */
  text: string;
  /** Each way to cut the title in two. The first name is empty where only the opponent is named. */
  cuts: Names[];
  /** Of the team that is named first. */
  firstSide?: Side;
  /** From a mark such as "(H)", which speaks of the team whose file it is. */
  ourSide?: Side;
  score?: Score;
  /** Cut at a dash or a slash, which other events' titles have too. */
  isVague?: boolean;
};

const VERSUS = 'vs?\\.?|versus|contra|contre|gegen|gg\\.|contro|tegen';

/** The surest first. A capital V or X may be a team's number. */
const SEPARATORS: { pattern: RegExp; firstSide: Side; isSure?: boolean }[] = [
  { pattern: / (?:vs\.?|v\/s|versus) /gi, firstSide: 'home', isSure: true },
  { pattern: new RegExp(` (?:${VERSUS}|x|×) `, 'g'), firstSide: 'home', isSure: true },
  { pattern: / @ ?/g, firstSide: 'away' },
  { pattern: / at /g, firstSide: 'away' },
  { pattern: / - | ?[–—] ?/g, firstSide: 'home' },
  { pattern: new RegExp(` (?:${VERSUS}|[x/:]) `, 'gi'), firstSide: 'home' },
  { pattern: / at /gi, firstSide: 'away' },
];

const LEAD_IN = new RegExp(`^(?:(@ ?|(?:at|bei|chez) )|(?:${VERSUS}|against) )`, 'i');
const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const SCORE_BETWEEN = / (?!0\d)(\d{1,3}) ?[-–:x] ?(?!0\d)(\d{1,3}) (?=[\p{L}\d])/u;
const SCORE_AFTER = /[ ,:]+(\d{1,3} ?[-–:] ?\d{1,3})$/;
const PARTS = /( [-–—|·•] |(?<! ): |, )/;

const looksLikeTime = (text: string) => /^(?:[01]?\d|2[0-3]):(?:00|15|30|45)(?!\d)/.test(text);
const separatorOf = (text: string) => SEPARATORS.find(({ pattern }) => text.search(pattern) >= 0);

export function cutsAt(text: string, pattern: RegExp): Names[] {
  return [...text.matchAll(pattern)]
    .slice(0, 6)
    .map(({ 0: mark, index }) => [text.slice(0, index), text.slice(index + mark.length)]);
}

/** Takes "(H)", "(4:0)", "[Cup]" and the like out. Other round brackets may belong to a name. */
export function takeBrackets(cell: string, sideOf: SideReader) {
  const marks: Pick<Title, 'ourSide' | 'score'> = {};
  const text = cell.replace(BRACKETS, (whole, inner: string) => {
    // After a name, (F) is as likely to mean a women's team.
    const side = inner === 'F' ? undefined : sideOf(inner);
    const score = readScore(inner);
    marks.ourSide ??= side;
    if (!looksLikeTime(inner)) marks.score ??= score;
    const isNote = whole.startsWith('[') || isBlank(inner) || isLabel(inner) || readStatus(inner);
    return side || score || isNote ? ' ' : whole;
  });
  return { ...marks, text: tidy(text) };
}

/** Reads "Rovers (A)", "@ Rovers" and "vs Rovers". */
export function readOpponent(cell: string, sideOf: SideReader = readSide) {
  const { text, ourSide, score } = takeBrackets(cell, sideOf);
  const [leadIn = '', away] = LEAD_IN.exec(text) ?? [];
  const ledSide: Side = away ? 'away' : 'home';
  return { name: text.slice(leadIn.length), ourSide, ledSide: leadIn ? ledSide : undefined, score };
}

/** Drops what stands around the teams: "Cup: A - B | Round 3". */
function takeLabels(title: string, sideOf: SideReader) {
  const parts = title.split(PARTS);
  const namesTeams = (rest: string[]) => separatorOf(rest.join('')) || LEAD_IN.test(rest.join(''));
  let ourSide: Side | undefined;

  function drops(part = '', mark = '', rest: string[]): boolean {
    const side = part.length > 1 ? sideOf(part) : undefined;
    ourSide ??= side;
    if (side || readStatus(part)) return true;
    const isApart = isLabel(part) || /[:|·•]/.test(mark);
    return isApart && !separatorOf(part) && Boolean(namesTeams(rest));
  }

  while (parts.length > 1 && drops(parts.at(-1), parts.at(-2), parts.slice(0, -2)))
    parts.length -= 2;
  while (parts.length > 1 && drops(parts[0], parts[1], parts.slice(2))) parts.splice(0, 2);
  return { text: parts.join(''), ourSide };
}

function takeScore(text: string): { text: string; score?: Score } {
  const between = SCORE_BETWEEN.exec(text);
  if (between && !looksLikeTime(between[0].trim())) {
    const score: Score = [Number(between[1]), Number(between[2])];
    if (!separatorOf(text.replace(between[0], ' '))?.isSure)
      return { text: text.replace(between[0], ' vs '), score };
  }
  const [ending = '', figures = ''] = SCORE_AFTER.exec(text) ?? [];
  const names = text.slice(0, text.length - ending.length).replace(/ [-–|]$/, '');
  if (!ending || !separatorOf(` ${names}`)) return { text };
  return { text: names, score: looksLikeTime(figures) ? undefined : readScore(figures) };
}

function withoutDecoration(cell: string): string {
  const [opening = '', ...rest] = withoutEmoji(cell.replace('🆚', ' vs '), '\n').split('\n');
  return tidy((rest.length > 0 && isMatchWord(opening) ? rest : [opening, ...rest]).join(' '));
}

/** Reads "A vs B", "A - B (2:1)", "A at B" or "vs B". A title that names no teams has no cuts. */
export function readTitle(cell: string, sideOf: SideReader = readSide): Title {
  const marked = takeBrackets(
    withStatusInBrackets(withoutDecoration(cell)).replace(/\((\d+)\) - \((\d+)\)/, '$1-$2'),
    sideOf,
  );
  const scored = takeScore(marked.text);
  const { text, ourSide = marked.ourSide } = takeLabels(scored.text, sideOf);
  const title = { text, ourSide, score: scored.score ?? marked.score };

  const separator = separatorOf(text);
  if (!separator?.isSure && isOtherEvent(cell)) return { text: '', cuts: [] };
  const opponent = readOpponent(text, sideOf);
  if (opponent.ledSide || !separator) {
    if (!opponent.ledSide && !ourSide) return { ...title, firstSide: 'home', cuts: [] };
    return { ...title, firstSide: opponent.ledSide, cuts: [['', opponent.name]] };
  }

  const cuts = cutsAt(text, separator.pattern);
  const [first = '', second = ''] = cuts[0] ?? [];
  // "Home game vs Rovers" and "Game at Rovers" name one team.
  const saidSide = first.length > 1 ? sideOf(first) : undefined;
  if (saidSide || isMatchWord(first))
    return { ...title, firstSide: saidSide ?? separator.firstSide, cuts: [['', second]] };
  const { firstSide, isSure } = separator;
  return { ...title, firstSide, cuts, isVague: !isSure && firstSide === 'home' };
}
