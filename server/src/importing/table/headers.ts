import type { ColumnRole } from '@turnout/core/imports/preview';
import { fold, nameKey } from '@turnout/core/wording/spelling';

import { AWAY, HOME } from '../cells/side';
import { anyOf, isOneOf, MATCH } from '../cells/words';
import { ZONE_WORDS } from '../cells/zone';

// A header is compared without its spaces, so "Home Team", "home_team" and "Heimmannschaft" all
// come apart into these words.
const OF = 'of de da do del della di du la in a';
const NAME = 'name nome nombre nom naam adi';
const TEAM = `team club squad time equipe equipa clube equipo eq mannschaft verein squadra societa
  ploeg takim takimi`;
const START = `start starts starting begin scheduled local event kickoff ko at inicio debut beginn
  inizio aanvangs? speel baslangic baslama`;
const DATE = 'date dates when data fecha datum termin tarih tarihi';
const DAY = 'day dia jour tag giorno dag gun';
const TIME = `time kickoff ko tipoff hora horario heure horaire uhrzeit zeit anstoss anpfiff anwurf
  ora orario tijd tijdstip aanvang uur saat saati`;
const END = 'ends? ending finish until fim termino fin ende fine einde? bitis';
const DURATION = 'duration length duracao duracion duree dauer durata duur speelduur sure suresi';
const FIRST_LEG = 'firstleg 1stleg ida aller hin hinspiel hinrunde andata heen ilkmac';
const RETURN_LEG = `return reverse secondleg 2ndleg volta returno vuelta retour ruck ruckrunde ritorno
  terug rovans`;
const WINNER = `winner winning vencedor ganador vainqueur gagnant sieger gewinner vincitore vincente
  winnaar kazanan`;
const LOSER = 'loser losing perdedor perdant verlierer perdente sconfitto verliezer kaybeden';
const OPPONENT = `opponents? opposition opp opposing against versus vs v adversario oponente rival
  contra contrario adversaire contre gegner avversari[oa]? tegenstander rakip`;
const VENUE = `venue location ground stadium arena facility gym hall rink estadio ginasio lugar sede
  pabellon instalacion lieu stade salle gymnase spielort spielstatte sportstatte austragungsort
  stadion (?:sport)?halle hallen sportplatz luogo stadio impianto palestra locatie accommodatie
  sporthal sportpark zaal stad stadyum stat salon tesis`;
const PLACE = 'place where site local onde donde ort wo dove plaats yer yeri';
const ADDRESS = 'address endereco direccion adresse indirizzo adres';
const PITCH =
  'pitch field court subvenue campo quadra cancha pista terrain platz feld veld baan saha';
const RESULT = 'results? res resultado resultat ergebnis endstand risultato ris uitslag sonuc';
const SCORE = `scored? scores goals? points pts runs placar gols golos pontos marcador goles puntos buts
  tore punkte punteggio gol reti punti doelpunten stand skor skoru`;
const SET = 'set satz';
const SETS = 'sets? satze satzpunkte';
const COMPETITION = `competition comp league division tournament competicao campeonato competicion liga
  championnat poule wettbewerb staffel spielklasse campionato competitie lig`;
const FINAL = 'final fulltime ft end eind';
const NUMBER = 'id uid number no nr num n code ref numero codigo nummer kennung codice kodu';
const FIRST = '1 a one';
const SECOND = '2 b two';

/** A header made of one of the main words, with any of the others around it. */
function about(main: string, ...others: string[]): RegExp {
  const around = `${anyOf(OF, ...others)}{0,3}`;
  return new RegExp(`^${around}${anyOf(main)}${around}$`);
}

const both = (one: string, other: string) => {
  const link = `${anyOf(OF, TEAM, 'or and e y o et ou und oder en ve')}{0,2}`;
  return `${anyOf(one)}${link}${anyOf(other)} ${anyOf(other)}${link}${anyOf(one)}`;
};
const scoreOf = (team: string) => about(both(team, `${SCORE} ${SETS} ${RESULT}`), TEAM, FINAL);
const WINNING_TEAM = about(WINNER, TEAM, NAME, 'tie');
const LOSING_TEAM = about(LOSER, TEAM, NAME, 'tie');

/** For each role, the headers that name it, the surest first. */
const HEADERS: Record<ColumnRole, RegExp[]> = {
  date: [
    about(`${DATE} ${both(DATE, `${TIME} ${DAY}`)}`, MATCH, START, FIRST_LEG),
    about(`${DATE} ${DAY} ${TIME} ${START} ${FIRST_LEG} dtstart`, MATCH, START, TIME, ZONE_WORDS),
  ],
  time: [
    about(`${TIME} ${START}`, MATCH, START, TIME),
    about(TIME, MATCH, START, ZONE_WORDS, FIRST_LEG),
  ],
  end: [about(`${END} dtend`, MATCH, DATE, TIME, ZONE_WORDS, 'event at')],
  duration: [about(DURATION, MATCH, 'event mins? minut[a-z]+ hours')],
  home: [
    about(HOME, TEAM, NAME),
    about(both(TEAM, FIRST), NAME),
    about('local hosts? gastgeber', TEAM, NAME),
  ],
  away: [about(AWAY, TEAM, NAME), about(both(TEAM, SECOND), NAME)],
  title: [
    about(`${MATCH} matchup fixtures teams confronto equipos equipes paarung squadre`, NAME),
    about(
      'title subject summary event titulo assunto evento asunto titre titel betreff',
      NAME,
      MATCH,
    ),
  ],
  team: [about(TEAM, NAME, 'our my')],
  opponent: [about(OPPONENT, TEAM, NAME)],
  side: [
    about(`${both(`${HOME} local`, AWAY)} ha cf lv de ct tu ed side`),
    about(HOME, MATCH, 'is at'),
  ],
  venue: [VENUE, PLACE, PITCH, ADDRESS].map(words => about(words, NAME, MATCH, 'juego gioco')),
  pitch: [about(PITCH, NAME, NUMBER)],
  score: [SETS, RESULT, `${SCORE} ft`, both(SET, '1')].map(words =>
    about(words, MATCH, FINAL, FIRST_LEG),
  ),
  homeScore: [scoreOf(`${HOME} local ${FIRST}`), about(`fthg hg hs gl gm ${HOME}`)],
  awayScore: [scoreOf(`${AWAY} ${SECOND}`), about(`ftag ag as gv ${AWAY}`)],
  teamScore: [
    scoreOf(`our us team for pro favor pour fatti voor ${WINNER} w`),
    about('gf pf for us scored'),
  ],
  opponentScore: [
    scoreOf(`their them ${OPPONENT} gegen subiti tegen ${LOSER} l`),
    about('ga gc pa against them conceded opp'),
  ],
  outcome: [about(`${RESULT} outcome wl wld wdl wlt`)],
  competition: [
    about('agegroup category categoria categorie mannschaftsart msart altersklasse kategori'),
    about(COMPETITION, NAME),
  ],
  eventType: [about('type kind activity tipo typ art soort tur', MATCH, 'event evento termin')],
  weekday: [about(DAY, 'week wochen semana semaine')],
  timeZone: [
    about('timezone tz fusohorario zonahoraria fuseauhoraire zeitzone fusoorario tijdzone'),
  ],
  id: [about(both(NUMBER, `${MATCH} event spl`)), about('id uid'), about(`${NUMBER} ${MATCH} #`)],
};

const NEW = 'new rescheduled revised nova novo nuev[ao] nouvel(?:le)? neue?[rs]? nuov[ao] nieuwe';

/** Columns that complete or replace what the date and time columns say. */
export const KICK_OFF_PARTS = {
  day: isOneOf(DAY),
  month: isOneOf('month mes mois monat mese maand ay'),
  year: isOneOf('year ano annee jahr anno jaar yil'),
  half: isOneOf('ampm'),
  newDate: isOneOf(both(NEW, DATE), 'rescheduled(?:to|for)? movedto verlegtauf'),
  newTime: isOneOf(both(NEW, TIME)),
};

export const namesWinner = (header: string) => WINNING_TEAM.test(nameKey(header));
export const namesLoser = (header: string) => LOSING_TEAM.test(nameKey(header));
export const namesOneSet = isOneOf(both(SET, '[1-7]'));

const OF_RETURN_LEG = about(RETURN_LEG, MATCH, DATE, TIME, RESULT, SCORE, 'leg');
export const namesReturnLeg = (header: string) => OF_RETURN_LEG.test(nameKey(header));

const MAX_HEADER_LENGTH = 40;

/** How well a header names a role: 0 is best, and -1 not at all. */
export function headerRank(header: string, role: ColumnRole): number {
  const key = nameKey(header.replace(/\((?![A-Z]{2,4}\))[^()]*\)/, ''));
  return key.length > MAX_HEADER_LENGTH ? -1 : HEADERS[role].findIndex(words => words.test(key));
}

const OTHER_MOMENT = new RegExp(
  anyOf(`^end \\bend ende\\b _end finish until remind arriv meet duration creat updat modif stamp
    origin previous deadline birth dob \\bfi[mn]e?\\b termino nasc naci naiss rdv rendez duree
    durac durata convoca treff dauer geburt \\balt ritrovo eind verzamel vertrek aanwezig geboorte
    bitis dogum`),
);

/** Whether a header names a date or time that is not the kick-off: the end, a reminder, the meet. */
export const namesOtherMoment = (header: string) => OTHER_MOMENT.test(fold(header));

export const isUnnamed = (header: string) => /^(?:unnamed|column)?\P{L}*$/iu.test(header);
