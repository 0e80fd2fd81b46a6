import type { Match } from '@turnout/core/model/match';
import type { NudgeReply } from '@turnout/core/reminders/chasing';
import { noticeTexts } from '@turnout/core/reminders/texts';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useShareText } from '@ui/shared/hooks/useShareText';
import { useMe, useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useTurnout } from '@ui/shared/match/useTurnout';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useTranslation } from 'react-i18next';

function NudgeButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation('reminders', { keyPrefix: 'chase' });
  const { api, sendOutbox } = useSession();
  const toast = useToast();

  const { run, isRunning } = useAction(async () => {
    // The match itself, or answers to it, may still be queued.
    await sendOutbox();
    const { reached, unanswered } = await api.call<NudgeReply>('POST', `/matches/${matchId}/nudge`);
    if (reached === unanswered) toast(t('nudged', { count: reached }));
    else if (reached > 0) toast(t('nudgedSome', { reached, unanswered }));
    else toast(t('nudgedNone'), 'failed');
  });

  return (
    <Button
      kind="secondary"
      grow
      icon="bell-ring-outline"
      label={t('nudge')}
      isBusy={isRunning}
      onPress={run}
    />
  );
}

export function ChaseButtons({ match }: { match: Match }) {
  const { t } = useTranslation('reminders', { keyPrefix: 'chase' });
  const reader = useLocale();
  const me = useMe();
  const state = useWholeTeam();
  const { turnout } = useTurnout(match.id);
  const share = useShareText(() => noticeTexts(state.team, reader).chatList(state, match));

  const canNudge = turnout.noAnswer.some(({ id }) => id !== me.id);
  return (
    <Stack row wrap gap="sm">
      <Button
        kind="secondary"
        grow
        icon="format-list-numbered"
        label={t('shareList')}
        onPress={share}
      />
      {canNudge && <NudgeButton matchId={match.id} />}
    </Stack>
  );
}
