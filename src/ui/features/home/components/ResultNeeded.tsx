import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Stack } from '@ui/shared/components/Stack';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { usePastMatches } from '@ui/shared/match/usePastMatches';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

/** Asks a manager for the result of the latest match that has none. */
export function ResultNeeded() {
  const { t } = useTranslation(['results', 'terms']);
  const { navigate } = useNavigator();
  const formats = useFormats();
  const isManager = useIsManager();
  const [match, ...earlier] = usePastMatches().filter(past => past.status === 'scheduled');
  if (!match || !isManager) return null;
  return (
    <Notice
      icon="scoreboard-outline"
      title={t('terms:phase.resultNeeded')}
      message={t('unscored', { opponent: match.opponent, day: formats.day(match.startsAt) })}
    >
      <Stack row wrap gap="sm">
        <Button
          grow
          label={t('record')}
          onPress={() => navigate('RecordResult', { matchId: match.id })}
        />
        {earlier.length > 0 && (
          <Button
            grow
            kind="secondary"
            label={t('moreMissing', { count: earlier.length })}
            onPress={() => navigate('History')}
          />
        )}
      </Stack>
    </Notice>
  );
}
