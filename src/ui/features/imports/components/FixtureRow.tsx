import type { ImportedMatch } from '@turnout/core/imports/preview';
import { endOf, outcomeOf } from '@turnout/core/model/match';
import { CheckRow } from '@ui/shared/components/CheckRow';
import { Row } from '@ui/shared/components/Row';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { scorelineOf } from '@ui/shared/match/scorelineOf';
import { OutcomeBadge } from '@ui/shared/team/OutcomeBadge';
import { useTranslation } from 'react-i18next';

import type { Decision } from '../plan';

function Result({ teamScore, opponentScore }: ImportedMatch) {
  if (teamScore === undefined || opponentScore === undefined) return null;
  return (
    <Stack gap="xs" align="center">
      <Text variant="row">{scorelineOf({ teamScore, opponentScore })}</Text>
      <OutcomeBadge outcome={outcomeOf({ teamScore, opponentScore })} />
    </Stack>
  );
}

/** Without a `decision` there is nothing to tick. */
type FixtureRowProps = {
  match: ImportedMatch;
  decision?: Decision;
  onDecide(decision: Decision): void;
};

export function FixtureRow({ match, decision, onDecide }: FixtureRowProps) {
  const { t } = useTranslation('terms');
  const formats = useFormats();
  const { opponent, startsAt, durationMin, isHome, venueName } = match;
  const times = durationMin ? [startsAt, endOf({ startsAt, durationMin })] : [startsAt];
  const hours = times.map(time => formats.time(time)).join('–');
  const when = `${formats.weekday(startsAt)} ${formats.date(startsAt)} · ${hours}`;
  const where = joinFacts([t(isHome ? 'side.home' : 'side.away'), venueName]);
  const row = { title: opponent, detail: `${when}\n${where}`, trailing: <Result {...match} /> };
  if (!decision) return <Row {...row} />;
  return (
    <CheckRow
      {...row}
      isChecked={decision.isTaken}
      onPress={() => onDecide({ ...decision, isTaken: !decision.isTaken })}
    />
  );
}
