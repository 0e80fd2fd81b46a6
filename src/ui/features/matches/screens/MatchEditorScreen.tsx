import type { Match } from '@turnout/core/model/match';
import { useTable } from '@ui/shared/hooks/useTeam';
import { MatchGone } from '@ui/shared/match/MatchGone';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState } from 'react';

import { MatchForm } from '../components/MatchForm';
import { useEditMatch } from '../hooks/useEditMatch';
import { useNewMatch } from '../hooks/useNewMatch';

function NewMatch({ date }: { date?: string }) {
  return <MatchForm isNew {...useNewMatch(date)} />;
}

function EditMatch({ match }: { match: Match }) {
  return <MatchForm {...useEditMatch(match)} />;
}

export function MatchEditorScreen({ route }: ScreenProps<'MatchEditor'>) {
  const { matchId, date } = route.params ?? {};
  const matches = useTable('matches');
  // As it was on opening: what another manager changes meanwhile is not this user's edit.
  const [opened] = useState(matchId ? matches[matchId] : undefined);
  if (!matchId) return <NewMatch date={date} />;
  return opened ? <EditMatch match={opened} /> : <MatchGone />;
}
