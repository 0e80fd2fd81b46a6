import type { Failure } from '@data/api/apiClient';
import { selectTeamState } from '@data/store/selectors';
import { watch } from '@data/store/watch';
import { createRoutine } from '@data/sync/routine';
import { MINUTE } from '@turnout/core/time/instants';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { refusalText } from '@ui/shared/i18n/useErrorText';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { deliverReceipt, keepReceipt, recoverPurchase, type PendingReceipt } from '../receipts';

function useTellOutcome() {
  const { t } = useTranslation('premium');
  const { t: errors } = useTranslation('errors');
  const session = useSession();
  const dialogs = useDialogs();
  const toast = useToast();
  const nameOf = (teamId: string) => selectTeamState(session.store.getState(), teamId)?.team.name;

  return async (pending: PendingReceipt, refusal: Failure | undefined) => {
    const team = nameOf(pending.teamId);
    if (!refusal) return toast(t('outcome.active', { team }));
    if (refusal.code !== 'purchase_in_use') return toast(refusalText(refusal, errors), 'failed');

    const other = nameOf(String(refusal.params?.teamId));
    const shouldMove = await dialogs.confirm({
      title: t('move.title', { team }),
      message: other ? t('move.fromTeam', { other }) : t('move.fromFormerTeam'),
      action: t('move.action'),
    });
    if (shouldMove) await keepReceipt(session, { ...pending, move: true });
  };
}

/** Sends each receipt that the phone keeps, again and again until the server has answered. */
export function useDeliverPendingReceipt() {
  const session = useSession();
  const { billing, device } = useServices();
  const tellOutcome = useEffectEvent(useTellOutcome());

  useEffect(() => {
    // If the store cannot say now, the next start asks again.
    if (billing) recoverPurchase(session, billing).catch(() => {});

    async function deliver() {
      const pending = session.store.getState().memory.pendingReceipt;
      if (pending) void tellOutcome(pending, await deliverReceipt(session, pending));
    }
    const delivery = createRoutine(deliver, { longestBackoffMs: MINUTE });
    const stops = [
      watch(session.store, state => state.memory.pendingReceipt, delivery.wake),
      device.connectivity.onReconnect(delivery.wake),
      delivery.stop,
    ];
    delivery.restart();
    return () => stops.forEach(stop => stop());
  }, [session, billing, device]);
}
