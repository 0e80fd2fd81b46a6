import type { ImportedMatch, ImportPreview } from '@turnout/core/imports/preview';
import { LIMITS } from '@turnout/core/model/limits';
import { dateOf } from '@turnout/core/time/zone';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useTeam, useTeamState } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { draftsFor, firstDecisions, type Decision } from '../plan';
import { useBatchedSave } from './useBatchedSave';

export function useReview(preview: ImportPreview) {
  const { t } = useTranslation('imports');
  const { newId } = useDevice();
  const { timeZone } = useTeam();
  const room = useTeamState(state => LIMITS.matches - Object.keys(state.matches).length);
  const navigation = useNavigator();
  const toast = useToast();
  const [decisions, setDecisions] = useState(() => firstDecisions(preview));
  const taken = [...decisions].filter(([, { isTaken }]) => isTaken);

  function showCalendar() {
    const [first] = taken.map(([match]) => match.startsAt).sort();
    if (first) toast(t('saving.done', { count: taken.length }));
    const params = first ? { date: dateOf(first, timeZone) } : undefined;
    navigation.popTo('Tabs', { screen: 'Calendar', params });
  }

  const { progress, save, resume } = useBatchedSave(showCalendar);

  return {
    decisions,
    count: taken.length,
    progress,
    resume,
    decide: (match: ImportedMatch, decision: Decision) =>
      setDecisions(earlier => new Map(earlier).set(match, decision)),
    save() {
      if (taken.filter(([, { isAnotherMatch }]) => isAnotherMatch).length > room)
        toast(t('too_many_matches', { ns: 'errors', limit: LIMITS.matches }), 'failed');
      else void save(draftsFor(preview, decisions, newId));
    },
  };
}
