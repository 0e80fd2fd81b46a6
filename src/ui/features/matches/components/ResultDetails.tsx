import type { Match } from '@turnout/core/model/match';

export function ResultDetails(_props: { match: Match }) {
  return null;
}
