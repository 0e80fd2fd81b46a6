import { rosterOf } from '@turnout/core/model/membership';
import { membershipOfUser, type TeamState } from '@turnout/core/model/teamState';
import { Row } from '@ui/shared/components/Row';
import { useSession } from '@ui/shared/hooks/useSession';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { Crest } from '@ui/shared/team/Crest';
import { useTranslation } from 'react-i18next';

export function JoinedTeamRow({ state, onPress }: { state: TeamState; onPress(): void }) {
  const { t } = useTranslation('terms');
  const role = membershipOfUser(state, useSession().userId)?.role ?? 'player';
  const facts = [
    t(`sport.${state.team.sport}`),
    t('count.players', { count: rosterOf(state.memberships).length }),
    t(`role.${role}`),
  ];
  return (
    <Row
      leading={<Crest side={state.team} size={52} />}
      title={state.team.name}
      detail={joinFacts(facts)}
      onPress={onPress}
    />
  );
}
