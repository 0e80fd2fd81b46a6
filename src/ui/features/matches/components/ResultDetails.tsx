import { isFinished, type Match } from '@turnout/core/model/match';

import { MatchScorers } from './MatchScorers';
import { RecordAgainst } from './RecordAgainst';

export function ResultDetails({ match }: { match: Match }) {
  return (
    <>
      {isFinished(match) && <MatchScorers match={match} />}
      <RecordAgainst match={match} />
    </>
  );
}
