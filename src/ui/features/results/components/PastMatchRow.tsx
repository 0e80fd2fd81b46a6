import { isFinished, type Match } from '@turnout/core/model/match';
import { Row } from '@ui/shared/components/Row';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { FinalScore } from '@ui/shared/match/FinalScore';
import { PhaseChip } from '@ui/shared/match/PhaseChip';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Crest } from '@ui/shared/team/Crest';
import { useTranslation } from 'react-i18next';

function Ending({ match }: { match: Match }) {
  if (isFinished(match)) return <FinalScore match={match} />;
  return <PhaseChip phase={match.status === 'cancelled' ? 'cancelled' : 'resultNeeded'} />;
}

export function PastMatchRow({ match, hasPicture }: { match: Match; hasPicture: boolean }) {
  const { t } = useTranslation('terms');
  const { navigate } = useNavigator();
  const formats = useFormats();
  return (
    <Row
      leading={hasPicture && <Crest side={{ name: match.opponent }} size={34} />}
      title={match.opponent}
      detail={`${formats.date(match.startsAt)} · ${t(match.isHome ? 'side.home' : 'side.away')}`}
      trailing={<Ending match={match} />}
      onPress={() => navigate('Match', { matchId: match.id })}
    />
  );
}
