import type { Match } from '@turnout/core/model/match';
import { meetingsWith } from '@turnout/core/stats/opponents';
import { recordOf } from '@turnout/core/stats/record';
import { Card } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { FormBadges } from '@ui/shared/team/FormBadges';
import { RecordSummary } from '@ui/shared/team/RecordSummary';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function RecordAgainst({ match: { id, opponent } }: { match: Match }) {
  const { t } = useTranslation(['results', 'terms']);
  const team = useTeam();
  const matches = useTable('matches');
  const meetings = useMemo(
    () => meetingsWith({ team, matches }, opponent),
    [team, matches, opponent],
  );
  // A first meeting's record would only repeat its score.
  if (meetings.every(meeting => meeting.id === id)) return null;
  return (
    <Section title={t('recordAgainst', { opponent })}>
      <Card>
        <RecordSummary record={recordOf(meetings)} />
        <Stack row wrap gap="sm" justify="space-between">
          <Text variant="meta" tone="secondary">
            {t('terms:count.matches', { count: meetings.length })}
          </Text>
          <FormBadges matches={meetings} />
        </Stack>
      </Card>
    </Section>
  );
}
