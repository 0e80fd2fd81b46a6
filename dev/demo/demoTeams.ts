import type { Sport } from '@turnout/core/model/sports';

export type DemoTeam = {
  team: { name: string; sport: Sport; color?: string; paymentNote?: string };
  /** Sunday is 0. */
  weekday: number;
  time: string;
  weeksPlayed: number;
  scores: [least: number, most: number];
  opponents: string[];
  venues: [home: object, away: object];
  /** The first two are the manager's and the player's accounts. */
  squad: [playerName: string, shirtNumber: number, position: string][];
};

export const DEMO_TEAMS: DemoTeam[] = [
  {
    team: { name: 'Thursday FC', sport: 'soccer', paymentNote: 'Cash or transfer to Ana' },
    weekday: 4,
    time: '20:00',
    weeksPlayed: 52,
    scores: [0, 4],
    opponents: [
      'River Rovers',
      'Atlético Norte',
      'Old Market',
      'Canal United',
      'Northgate Athletic',
      'Real Hackney',
      'Dock Street',
    ],
    venues: [
      { venueName: 'Mill Lane, pitch 2', lat: 51.5561, lng: -0.0302, notes: 'Bring the white kit' },
      { venueName: 'Park Dome' },
    ],
    squad: [
      ['Ana Lima', 1, 'Goalkeeper'],
      ['Dev Rao', 9, 'Forward'],
      ['Emre Yıldırım', 7, 'Forward'],
      ['Caio Duarte', 10, 'Midfielder'],
      ['Iris Novak', 8, 'Midfielder'],
      ['Hugo Sá', 6, 'Midfielder'],
      ['Jo Tanaka', 11, 'Forward'],
      ['Kai Moreau', 14, 'Midfielder'],
      ['Ben Okoro', 4, 'Defender'],
      ['Femi Adler', 5, 'Defender'],
      ['Gus Weber', 2, 'Defender'],
      ['Léo Bianchi', 17, 'Defender'],
      ['Mina de Vries', 3, 'Defender'],
      ['Noor Haddad', 12, 'Goalkeeper'],
    ],
  },
  {
    team: { name: 'Eastside Hoops', sport: 'basketball', color: '#C2410C' },
    weekday: 1,
    time: '19:30',
    weeksPlayed: 8,
    scores: [48, 78],
    opponents: ['Harbour Heat', 'Bow Bulls', 'Night Owls', 'Kings Court'],
    venues: [{ venueName: 'Eastside Leisure Centre' }, { venueName: 'Harbour Hall' }],
    squad: [
      ['Ana Lima', 4, 'Point guard'],
      ['Dev Rao', 23, 'Small forward'],
      ['Olu Martins', 34, 'Centre'],
      ['Pia Lund', 11, 'Shooting guard'],
      ['Rafa Ortiz', 21, 'Power forward'],
      ['Sam Cohen', 7, 'Point guard'],
      ['Tess Kowal', 15, 'Centre'],
    ],
  },
];
