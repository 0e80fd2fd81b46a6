import { DEFAULT_TEAM_COLOR } from '@turnout/core/writes/team';

/** The colours that a team is offered for its shield and flyers. */
export const KIT_COLORS = [
  { name: 'green', hex: DEFAULT_TEAM_COLOR },
  { name: 'teal', hex: '#0E7490' },
  { name: 'skyBlue', hex: '#38BDF8' },
  { name: 'blue', hex: '#1D4ED8' },
  { name: 'navy', hex: '#172554' },
  { name: 'purple', hex: '#7C3AED' },
  { name: 'claret', hex: '#881337' },
  { name: 'red', hex: '#DC2626' },
  { name: 'orange', hex: '#C2410C' },
  { name: 'yellow', hex: '#FACC15' },
  { name: 'white', hex: '#FFFFFF' },
  { name: 'black', hex: '#111111' },
] as const;
