import { isFinished, outcomeOf, type Match } from '@turnout/core/model/match';
import { Chip } from '@ui/shared/components/Chip';
import { Row } from '@ui/shared/components/Row';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { PHASE_TONES } from '@ui/shared/match/looks';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Crest } from '@ui/shared/team/Crest';
import { OutcomeBadge } from '@ui/shared/team/OutcomeBadge';
import { useTranslation } from 'react-i18next';

function Ending({ match }: { match: Match }) {
  const { t } = useTranslation('terms');
  if (!isFinished(match)) {
    const phase = match.status === 'cancelled' ? 'cancelled' : 'resultNeeded';
    return <Chip tone={PHASE_TONES[phase]} label={t(`phase.${phase}`)} />;
  }
  return (
    <Stack row gap="sm">
      <Text variant="figure">{`${match.teamScore}–${match.opponentScore}`}</Text>
      <OutcomeBadge outcome={outcomeOf(match)} />
    </Stack>
  );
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
