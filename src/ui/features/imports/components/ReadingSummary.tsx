import type { ImportPreview, Question } from '@turnout/core/imports/preview';
import { Card } from '@ui/shared/components/Card';
import { Figure } from '@ui/shared/components/Figure';
import { Notice } from '@ui/shared/components/Notice';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { TeamTimeNote } from '@ui/shared/match/TeamTimeNote';
import { useTranslation } from 'react-i18next';

import { SECTIONS } from './PreviewList';

export type ReadingSummaryProps = {
  preview: ImportPreview;
  competition?: string;
  onReopen(id: Question['id'], options?: string[]): void;
};

/** What was found, and the ways to have the file read differently. */
export function ReadingSummary({ preview, competition, onReopen }: ReadingSummaryProps) {
  const { t } = useTranslation('imports');
  const { teamName, teamNames, competitions, headers, matches, updates, unchanged, skipped } =
    preview;
  const first = matches[0] ?? updates[0]?.match;
  const filled = SECTIONS.filter(section => preview[section].length > 0);
  const lacksTimes = skipped.some(({ reason }) => reason === 'no_time');
  return (
    <Stack gap="md">
      {!first && unchanged.length > 0 && (
        <Notice icon="check-circle-outline" title={t('review.nothingNew')} />
      )}
      {!first && unchanged.length === 0 && (
        <Notice tone="warning" title={t('review.nothingFound')} />
      )}
      {first && (
        <Card>
          <Stack row wrap gap="xl">
            {filled.map(section => (
              <Figure
                key={section}
                value={preview[section].length}
                label={t(`review.section.${section}`)}
              />
            ))}
          </Stack>
          <TeamTimeNote at={first.startsAt} />
        </Card>
      )}
      {(teamName !== null || headers.length > 0 || lacksTimes) && (
        <RowGroup>
          {teamName !== null && (
            <Row
              icon="shield-outline"
              title={t('review.team')}
              value={teamName}
              onPress={() => onReopen('teamName', teamNames)}
            />
          )}
          {(competitions.length > 1 || !!competition) && (
            <Row
              icon="trophy-outline"
              title={t('role.competition')}
              value={competition || t('allCompetitions')}
              onPress={() => onReopen('competition', ['', ...competitions])}
            />
          )}
          {lacksTimes && (
            <Row
              icon="clock-outline"
              title={t('review.setTime')}
              onPress={() => onReopen('time')}
            />
          )}
          {headers.length > 0 && (
            <Row
              icon="table-edit"
              title={t('columns.correct')}
              onPress={() => onReopen('columns')}
            />
          )}
        </RowGroup>
      )}
    </Stack>
  );
}
