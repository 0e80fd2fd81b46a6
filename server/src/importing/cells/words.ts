import { fold, nameKey } from '@turnout/core/wording/spelling';

// Words are written as `fold` leaves them, in the order en, pt, es, fr, de, it, nl, tr.

/** A pattern for any one of the words in the lists. */
export const anyOf = (...lists: string[]) => `(?:${lists.join(' ').trim().split(/\s+/).join('|')})`;

/** Tests whether a text is one of the words, leaving its spaces and punctuation aside. */
export function isOneOf(...lists: string[]) {
  const pattern = new RegExp(`^${anyOf(...lists)}$`);
  return (text: string) => pattern.test(nameKey(text));
}

function mentions(...lists: string[]) {
  const pattern = new RegExp(`\\b${anyOf(...lists)}\\b`);
  return (text: string) => pattern.test(fold(text));
}

export const MATCH = `match game fixture jogo partida partido encuentro rencontre spiel begegnung
  gara partita incontro wedstrijd mac maci musabaka karsilasma`;

export const isMatchWord = isOneOf(`(?:league|cup)?${anyOf(MATCH)}\\d* league cup friendly scrimmage
  amistoso matchamical (?:test|punkt|pokal|freundschafts)spiel amichevole oefenwedstrijd`);

const isUndecided =
  isOneOf(`tbc tbd tba na nan null none unknown tobe(?:confirmed|decided|announced)
  adefinir aconfirmar pordefinir porconfirmar pordeterminar aconfirmer adeterminer offen nn
  dadefinire dadestinarsi nnb ntb onbekend belirsiz`);

/** Empty, dashes or question marks, or a word for "not known yet". */
export const isBlank = (cell: string) => !/[\p{L}\p{N}@]/u.test(cell) || isUndecided(cell);

export const isBye = isOneOf(`bye byeweek nogame nomatch nofixture free freeweek off x{3,} folga
  descansa descanso libre exempte? repos spielfrei frei freilos riposo riposa vrij bay
  (?:easter|christmas|spring|summer|fall|winter)?break halfterm holidays? feriado vacances
  (?:winter|sommer)pause \\w*ferien \\w*vakantie`);

const mentionsMatch = mentions(MATCH);
const GATHERING = anyOf(`training practice meeting agm treino reuniao entrenamiento
  entreno reunion entrainement besprechung versammlung allenamento riunione vergadering antrenman
  idman toplanti`);
const NAMES_GATHERING = new RegExp(`^\\W*${GATHERING}\\b|\\b${GATHERING} ?(?:$|[-:(@]|at )`);
const isPastime = isOneOf('social party other festa fiesta fete feier feest');

export const isOtherEvent = (text: string) =>
  isPastime(text) || (NAMES_GATHERING.test(fold(text)) && !mentionsMatch(text));

const mentionsCompetition = mentions(`league cup friendly scrimmage division div round week group
  final playoffs? tournament matchday \\w*liga copa taca amistoso campeonato rodada grupo jornada
  fecha ligue coupe amical championnat journee poule \\w*pokal \\w*klasse \\w+spiele? spieltag
  meisterschaft(?:en)? serie coppa amichevole campionato giornata girone beker competitie
  \\w+wedstrijd ligi? kupa(?:si)? hafta`);
const isAgeOrRound = isOneOf('[ujr]\\d+s?');

/** Part of a title that names the competition, the round or the age group rather than a team. */
export const isLabel = (text: string) =>
  isMatchWord(text) || isAgeOrRound(text) || mentionsCompetition(text);
