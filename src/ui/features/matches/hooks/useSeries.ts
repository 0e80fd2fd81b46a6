import type { Match } from '@turnout/core/model/match';
import { followersOf } from '@turnout/core/writes/series';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

type Question = { title: string; message?: string; isDestructive?: boolean };

/** The later matches of a match's series, and the question whether a change is for them too. */
export function useSeries(match: Match) {
  const { t } = useTranslation(['matches', 'terms']);
  const { choose } = useDialogs();
  const formats = useFormats();
  const followers = followersOf(useWholeTeam(), match, 'following');

  const askScope = ({ title, message, isDestructive }: Question) =>
    choose({
      title,
      message,
      choices: [
        {
          value: 'this',
          icon: 'calendar-outline',
          label: t('series.this'),
          detail: formats.kickOff(match.startsAt),
          isDestructive,
        },
        {
          value: 'following',
          icon: 'calendar-multiple',
          label: t('series.following'),
          detail: t('terms:count.matches', { count: followers.length + 1 }),
          isDestructive,
        },
      ],
    });

  return { followers, askScope };
}
