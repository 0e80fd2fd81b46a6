import type { Draft } from '@data/sync/writer';
import { readPastedRoster } from '@turnout/core/imports/pastedRoster';
import { LIMITS } from '@turnout/core/model/limits';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useQueue, useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function usePastedRoster() {
  const { t } = useTranslation('imports');
  const { newId } = useDevice();
  const memberships = useTable('memberships');
  const queue = useQueue();
  const navigation = useNavigator();
  const toast = useToast();
  const [text, setText] = useState('');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const markSaved = useDiscardGuard(text.trim() !== '');

  const found = useMemo(
    () => readPastedRoster(text, Object.values(memberships)),
    [text, memberships],
  );
  const players = found.map(player => ({
    ...player,
    isTaken: player.standing !== 'member' && (ticks[player.key] ?? player.standing === 'new'),
  }));
  const taken = players.filter(({ isTaken }) => isTaken);

  function findProblem() {
    if (Object.keys(memberships).length + taken.length > LIMITS.memberships)
      return t('too_many_memberships', { ns: 'errors', limit: LIMITS.memberships });
    return text.trim() && players.length === 0 ? t('roster.nothingFound') : undefined;
  }

  const add = useAction(async () => {
    const drafts = taken.map(({ playerName, shirtNumber }): Draft => ({
      kind: 'addPlayer',
      id: newId(),
      body: { playerName, shirtNumber },
    }));
    await queue(...drafts);
    markSaved();
    toast(t('roster.done', { count: taken.length }));
    navigation.goBack();
  });

  return {
    text,
    setText,
    players: players.slice(0, LIMITS.memberships),
    count: taken.length,
    problem: findProblem(),
    tick: (key: string, isTaken: boolean) => setTicks({ ...ticks, [key]: isTaken }),
    add,
  };
}
