import { MAX_PLAYER_FIGURE } from '@turnout/core/model/match';
import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { goalsAssigned } from '@turnout/core/writes/result';
import { Text } from '@ui/shared/components/Text';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useTeam } from '@ui/shared/hooks/useTeam';
import type { Tone } from '@ui/shared/theme/tokens';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ResultForm } from '../hooks/useResultForm';

function toneOf(assigned: number, score: number): Tone {
  if (assigned > score) return 'danger';
  return assigned === score && score > 0 ? 'accent' : 'secondary';
}

export function ResultFooter({ form }: { form: ResultForm }) {
  const { t } = useTranslation('results');
  const { teamUnit } = SPORT_TRAITS[useTeam().sport];
  const { control, clearErrors, formState } = form;
  const [score, playerStats = []] = useWatch({ control, name: ['teamScore', 'playerStats'] });
  const assigned = goalsAssigned(playerStats);
  const failure = formState.errors.playerStats
    ? t('overLimit', { limit: MAX_PLAYER_FIGURE })
    : form.failure;

  // A refusal quotes both numbers, so it goes when either changes.
  useEffect(() => clearErrors('root'), [clearErrors, assigned, score]);

  return (
    <>
      <Text aria-live="polite" variant="meta" tone={toneOf(assigned, score)} centered>
        {t(`assigned.${teamUnit}`, { assigned, count: score })}
      </Text>
      <SubmitButton label={t('save')} form={{ ...form, failure }} />
    </>
  );
}
