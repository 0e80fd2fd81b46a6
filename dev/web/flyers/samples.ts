import type { Candidate, Subject } from '@ui/shared/flyers/content/subject';

const CREST = new URL('./crest.svg?no-inline', import.meta.url).href;
const PORTRAIT = new URL('./portrait.svg?no-inline', import.meta.url).href;

const USUAL_NAMES =
  'Dev Rao,Emre Yıldırım,Caio Duarte,Ana Lima,Gus Weber,Ben Okoro,Femi Adler,Hugo Sá,Iris Novak,Jo Tanaka,Kai Moreau,Léo Bianchi';

function squad(count: number, names = USUAL_NAMES, more: Partial<Candidate> = {}): Candidate[] {
  const pool = names.split(',');
  return Array.from({ length: count }, (_, at) => ({
    id: String(at),
    playerName: pool[at % pool.length] ?? '',
    shirtNumber: ((at + 8) % Math.max(count, 12)) + 1,
    photoUrl: null,
    goals: Math.max(0, 24 - at * 7),
    assists: 6 + at * 5,
    played: 31 - at,
    ...more,
  }));
}

type Details = Partial<Subject['team'] & Subject['match']> & { goals?: number[] };

function sample(players: Candidate[], { goals = [2, 1], ...details }: Details = {}): Subject {
  return {
    team: { name: 'Thursday FC', color: '#047857', crestUrl: null, sport: 'soccer', ...details },
    match: {
      opponent: 'River Rovers',
      startsAt: '2027-10-14T20:00:00.000Z',
      venueName: 'Mill Lane, pitch 2',
      isHome: true,
      teamScore: 3,
      opponentScore: 1,
      ...details,
    },
    confirmed: players,
    featured: players.slice(0, 3),
    year: 2027,
    scorers: players
      .slice(0, goals.length)
      .map((player, at) => ({ ...player, goals: goals[at] ?? 0 })),
    playerOfMatch: players[0],
  };
}

/** A usual match, and the hardest ones that a flyer has to hold. */
export const SAMPLES: Record<string, Subject> = {
  usual: sample(squad(12)),
  pictures: sample(squad(7, USUAL_NAMES, { photoUrl: PORTRAIT }), {
    name: 'Harbour Athletic',
    color: '#1D4ED8',
    crestUrl: CREST,
    sport: 'futsal',
    teamScore: 7,
    goals: [3, 2, 1, 1],
  }),
  nobody: sample([], { color: '#FFFFFF', venueName: '', teamScore: 0, opponentScore: 0 }),
  alone: sample(squad(1), {
    name: 'Bees',
    opponent: 'Ajax',
    color: '#FACC15',
    sport: 'volleyball',
    teamScore: 1,
    opponentScore: 3,
    goals: [14],
  }),
  crowded: sample(
    squad(
      30,
      `Maximiliane Wolfeschlegelsteinhausen-Bergerdorff von Wammweg,Maria da Conceição Albuquerque,${USUAL_NAMES}`,
    ),
    {
      name: 'Wolverhampton Wednesday Women’s Amateur Basketball Community',
      opponent: 'Borussia Mönchengladbach Alte Herren Wanderers & Warriors II',
      venueName:
        'The Queen Elizabeth Memorial Sports and Community Centre, hall 14 behind the swimming pool, 221 Northumberland Avenue, Newcastle upon Tyne NE12 9WW, England',
      color: '#EA580C',
      sport: 'basketball',
      teamScore: 204,
      opponentScore: 98,
      goals: [30, 28, 24, 22, 20, 18, 16, 14, 12, 8, 6, 3, 2, 1],
    },
  ),
  unbroken: sample(
    squad(2, `${'W'.repeat(60)},Al ⚽`, { shirtNumber: 999, goals: 0, assists: 0, played: 0 }),
    {
      name: 'W M W',
      opponent: 'W'.repeat(60),
      color: '#000000',
      sport: 'other',
      teamScore: 999,
      opponentScore: 999,
    },
  ),
  everyone: sample(squad(75, USUAL_NAMES, { shirtNumber: null }), { color: '#38BDF8' }),
  turkish: sample(squad(12, 'İbrahim Çağlayan,Yiğit Şimşek,Özgür Işık,Gülşen Öztürk'), {
    name: 'Şişli Gençlik',
    opponent: 'Üsküdar İdman Yurdu',
    venueName: 'Beşiktaş Çilekli Tesisleri',
    color: '#DC2626',
  }),
  cyrillic: sample(squad(30, 'Александр Щербаков,Юлия Жукова,Дмитрий Шишкин,Їжак Ґудзь'), {
    name: 'Динамо Четверг',
    opponent: 'Железнодорожник Южный',
    venueName: 'Стадион «Лужники», поле № 2',
    color: '#7C3AED',
    sport: 'handball',
  }),
  japanese: sample(
    squad(12, '田中 翔太,佐々木 さくら,長谷川健,ジョン・スミス', { shirtNumber: null }),
    {
      name: '木曜フットボールクラブ',
      opponent: '横浜みなとみらいユナイテッド FC',
      venueName: '駒沢オリンピック公園総合運動場 第二球技場',
      color: '#0F2A5C',
    },
  ),
};
