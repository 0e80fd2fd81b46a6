import type { Membership } from '../model/membership';
import { nameKey, shortened, tidy, withoutEmoji } from '../wording/spelling';

export type PastedPlayer = {
  key: string;
  playerName: string;
  shirtNumber: number | null;
  /** `doubtful` is a line that reads more like a heading or a remark than a name. */
  standing: 'new' | 'doubtful' | 'member' | 'former';
};

const CHAT_STAMP =
  /^(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]{5,10},? \d\d?:\d\d(?: [ap]m)? -)(?: [^:]+:)?/i;
const CONTACT = /\S+@\S+\.\S+|https?:\S+|\+?\(?\d[\d ()-]{7,}\d|\+ ?\d\b/g;
const BULLET = /^(?:\[[ xX]?\]|[^\p{L}\p{N}#([])+/u;
const LEADING_NUMBER = /^[([]?(\d{1,3})(?![\d:/]|[.h]\d|h\b) ?([.)\]°º–—-]*)/;
const SHIRT = /(?:#|\bn[or°º]\.?) ?(\d{1,3})\b|[([](\d{1,3})[)\]]|[ ,;:–—-](\d{1,3})$|^(\d{1,3}) /i;
const REMARK = /[([][^()[\]]*\p{L}{2}[^()[\]]*[)\]]|\(\p{L}\)| [-–—] \p{L}[^#\d]*/gu;
const EDGES = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}."”]+$/gu;
// How chat apps list the reader among a group's members.
const THE_READER = /^(?:you|voce|tu|vous|du|jij|siz)$/;
const MAX_NAME_WORDS = 5;

/** A line of names with commas between is several entries, but "Lima, Ana" in a list is one. */
function entriesOf(text: string): string[] {
  const lines = text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(Boolean);
  return lines.flatMap(line => {
    const parts = line.split(/[,;](?! ?#?\d+ ?(?:[,;]|$))/);
    const isList = !CHAT_STAMP.test(line) && (lines.length === 1 || parts.length > 2);
    return (isList ? parts : [line]).map(entry => shortened(entry, 200));
  });
}

function readEntry(entry: string) {
  // Keycap emoji number a list as digits do.
  const line = entry
    .replace(CHAT_STAMP, '')
    .replace(/\ufe0f?\u20e3/g, '')
    .replace('🔟', '10')
    .trim();
  const plain = tidy(withoutEmoji(line.replace(CONTACT, ' '))).replace(BULLET, '');
  const [numbering = '', number, punctuation] = LEADING_NUMBER.exec(plain) ?? [];
  const rest = plain.slice(numbering.length).replace(BULLET, '').replace(REMARK, ' ').trim();
  const [written = '', ...figures] = SHIRT.exec(rest) ?? [];
  const shirt = figures.find(Boolean);
  const name = tidy(rest.replace(written, ' ')).replace(EDGES, '');
  return {
    name: shortened(name, 60),
    shirt: shirt === undefined ? undefined : Number(shirt),
    number: number === undefined ? undefined : Number(number),
    isPunctuated: Boolean(punctuation),
    isItem: number !== undefined || /^(?:[-•·▪◦–—]|\* )/.test(line),
    isRemark: /\d/.test(name) || /:[*_]?$/.test(plain) || name.split(' ').length > MAX_NAME_WORDS,
  };
}

type Entry = ReturnType<typeof readEntry>;

/** Numbers that count up from 1 number the list. Any others are shirt numbers. */
function isNumberedList(entries: Entry[]): boolean {
  const numbered = entries.filter(({ number }) => number !== undefined);
  const inStep = numbered.filter(
    ({ number }, index) => number === 1 || number === (numbered[index - 1]?.number ?? 0) + 1,
  );
  const mayHaveGaps = numbered[0]?.number === 1 && numbered.every(entry => entry.isPunctuated);
  return inStep.length >= numbered.length * (mayHaveGaps ? 0.65 : 1);
}

/** The players in a list as it stands in a group chat, each once. */
export function readPastedRoster(
  text: string,
  members: Pick<Membership, 'playerName' | 'active'>[],
): PastedPlayer[] {
  const entries = entriesOf(text).map(readEntry);
  const hasShirtsInFront = !isNumberedList(entries);
  const isMostlyItems = entries.filter(({ isItem }) => isItem).length > entries.length / 2;
  const keysOf = (active: boolean) =>
    new Set(
      members.filter(member => member.active === active).map(member => nameKey(member.playerName)),
    );
  const [current, former] = [keysOf(true), keysOf(false)];

  function standingOf({ name, isItem, isRemark }: Entry): PastedPlayer['standing'] {
    if (current.has(nameKey(name))) return 'member';
    if (former.has(nameKey(name))) return 'former';
    return isRemark || (isMostlyItems && !isItem && !hasShirtsInFront) ? 'doubtful' : 'new';
  }

  const players = new Map<string, PastedPlayer>();
  for (const entry of entries) {
    const { name, shirt, number } = entry;
    const shirtNumber = shirt ?? (hasShirtsInFront ? number : undefined) ?? null;
    const key = `${nameKey(name)}/${shirtNumber}`;
    if (!/\p{L}/u.test(name) || THE_READER.test(nameKey(name)) || players.has(key)) continue;
    players.set(key, { key, playerName: name, shirtNumber, standing: standingOf(entry) });
  }
  return [...players.values()];
}
