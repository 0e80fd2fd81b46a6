import type { Match } from '@turnout/core/model/match';
import { subjectOf } from '@ui/shared/flyers/content/subject';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useMemo, useState } from 'react';

/** A match's facts, featuring the players in form until the manager picks others. */
export function useSubject(match: Match) {
  const state = useWholeTeam();
  const [pickedIds, feature] = useState<string[]>();
  const facts = useMemo(() => subjectOf(state, match), [state, match]);
  const subject = useMemo(() => {
    const picked = pickedIds?.flatMap(id => facts.candidates.filter(each => each.id === id));
    return { ...facts, featured: picked ?? facts.featured };
  }, [facts, pickedIds]);
  return { subject, feature };
}
