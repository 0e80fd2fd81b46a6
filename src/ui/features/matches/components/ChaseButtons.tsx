import type { Match } from '@turnout/core/model/match';

export function ChaseButtons(_props: { match: Match }) {
  return null;
}
