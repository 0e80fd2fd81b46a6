import { newMatchesOf, type MatchEntry } from '@turnout/core/schedule/matchEntry';
import type { CloseEditor } from '@ui/shared/forms/useEditorForm';
import { useNow } from '@ui/shared/hooks/useNow';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useQueue, useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestedFormValues } from '../matchForm';

export function useNewMatch(date: string | undefined) {
  const { t } = useTranslation('matches');
  const { newId } = useDevice();
  const queue = useQueue();
  const toast = useToast();
  const team = useTeam();
  const matches = useTable('matches');
  const now = useNow();
  const [initial] = useState(() => ({
    ...suggestedFormValues(team, Object.values(matches), now),
    ...(date && { date }),
  }));

  async function save(entry: MatchEntry, close: CloseEditor) {
    const bodies = newMatchesOf(entry, team.timeZone, newId());
    await queue(...bodies.map(body => ({ kind: 'createMatch' as const, id: newId(), body })));
    toast(t('editor.scheduled', { count: bodies.length }));
    close();
  }

  return { initial, save };
}
