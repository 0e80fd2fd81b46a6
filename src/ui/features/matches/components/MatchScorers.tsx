import type { FinishedMatch } from '@turnout/core/model/match';
import { byPlayerName } from '@turnout/core/model/membership';
import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { playerFigures } from '@turnout/core/stats/players';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

/** Everyone whom a result names: its scorers, those who assisted and the player of the match. */
export function MatchScorers({ match }: { match: FinishedMatch }) {
  const { t } = useTranslation(['terms', 'results']);
  const { navigate } = useNavigator();
  const { playerUnit } = SPORT_TRAITS[useTeam().sport];
  const memberships = useTable('memberships');
  const named = [...playerFigures({ memberships, attendance: {} }, [match]).values()]
    .filter(({ goals, assists, awards }) => goals + assists + awards > 0)
    .sort((a, b) => b.goals - a.goals || b.assists - a.assists || byPlayerName(a, b));
  if (named.length === 0) return null;

  return (
    <Section title={t('results:scorers')}>
      <RowGroup>
        {named.map(({ membershipId, playerName, goals, assists, awards }) => {
          const feats = [
            goals > 0 && t(`count.${playerUnit}`, { count: goals }),
            assists > 0 && t('count.assists', { count: assists }),
            awards > 0 && t('playerOfMatch'),
          ];
          return (
            <Row
              key={membershipId}
              leading={
                <Avatar player={memberships[membershipId] ?? { playerName, photoUrl: null }} />
              }
              title={playerName}
              detail={joinFacts(feats)}
              trailing={awards > 0 && <Icon name="star" size={24} tone="warning" />}
              onPress={() => navigate('Player', { membershipId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
