import type { Membership } from '@turnout/core/model/membership';
import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { careerOf } from '@turnout/core/stats/career';
import { Figure } from '@ui/shared/components/Figure';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { SPACE } from '@ui/shared/theme/tokens';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function PlayerFigures({ member }: { member: Membership }) {
  const { t } = useTranslation(['terms', 'stats']);
  const state = useWholeTeam();
  const { playerUnit } = SPORT_TRAITS[state.team.sport];
  const { allTime, years } = useMemo(() => careerOf(state, member), [state, member]);
  if (!allTime) return null;

  return (
    <>
      <Section title={t('stats:player.allTime')}>
        <RowGroup>
          <Stack row wrap gap="sm" justify="space-between" style={styles.totals}>
            <Figure value={allTime.played} label={t('stats:player.matches')} />
            <Figure value={allTime.goals} label={t(`unit.${playerUnit}`)} />
            <Figure value={allTime.assists} label={t('unit.assists')} />
          </Stack>
          {allTime.awards > 0 && (
            <Row
              icon="star"
              title={t('playerOfMatch')}
              trailing={<Text variant="figure">{allTime.awards}</Text>}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('stats:player.byYear')}>
        <RowGroup>
          {years.map(({ year, played, goals, assists }) => (
            <Row
              key={year}
              leading={
                <Text variant="figure" tone="secondary">
                  {year}
                </Text>
              }
              title={`${t(`count.${playerUnit}`, { count: goals })} · ${t('count.assists', { count: assists })}`}
              detail={t('count.matches', { count: played })}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ totals: { paddingVertical: SPACE.lg } });
