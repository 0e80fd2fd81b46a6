import type { Match } from '@turnout/core/model/match';
import { scoreSheetOf } from '@turnout/core/stats/scoreSheet';
import { recordResult } from '@turnout/core/writes/result';
import { useEditorForm, type CloseEditor } from '@ui/shared/forms/useEditorForm';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useQueue, useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

export function useResultForm(match: Match) {
  const { t } = useTranslation(['results', 'sharing']);
  const { confirm } = useDialogs();
  const { clock } = useRuntime();
  const { navigate } = useNavigator();
  const formats = useFormats();
  const queue = useQueue();
  const state = useWholeTeam();
  // Read once, so that no row moves under the thumb when an answer comes in.
  const [sheet] = useState(() => scoreSheetOf(state, match));

  const form = useEditorForm(
    recordResult.body,
    {
      teamScore: match.teamScore ?? 0,
      opponentScore: match.opponentScore ?? 0,
      playerStats: sheet.playerStats,
      playerOfMatchId: match.playerOfMatchId,
    },
    save,
  );

  async function save(result: z.output<typeof recordResult.body>, close: CloseEditor) {
    const early = t('early', { returnObjects: true, kickOff: formats.kickOff(match.startsAt) });
    const isEarly = match.status === 'scheduled' && clock.now() < match.startsAt;
    if (isEarly && !(await confirm(early))) return;

    const playerStats = result.playerStats.filter(stat => stat.goals + stat.assists > 0);
    await queue({ kind: 'recordResult', id: match.id, body: { ...result, playerStats } });
    close();

    const message = t('sharing:score', {
      ...result,
      team: state.team.name,
      opponent: match.opponent,
    });
    if (await confirm({ ...t('saved', { returnObjects: true }), message }))
      navigate('FlyerStudio', { matchId: match.id, type: 'result' });
  }

  return { form, sheet };
}

export type ResultForm = ReturnType<typeof useResultForm>['form'];
