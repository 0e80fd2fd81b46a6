import type { PastedPlayer } from '@turnout/core/imports/pastedRoster';
import { CheckRow } from '@ui/shared/components/CheckRow';
import { Row } from '@ui/shared/components/Row';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

type PastedPlayerRowProps = Omit<PastedPlayer, 'key'> & {
  isTaken: boolean;
  onTick(isTaken: boolean): void;
};

export function PastedPlayerRow({
  playerName,
  shirtNumber,
  standing,
  isTaken,
  onTick,
}: PastedPlayerRowProps) {
  const { t } = useTranslation('imports');
  const row = {
    title: playerName,
    value: shirtNumber === null ? undefined : t('roster.shirt', { number: shirtNumber }),
    detail: standing === 'new' ? undefined : t(`roster.standing.${standing}`),
    leading: <Avatar player={{ playerName, photoUrl: null }} />,
  };
  if (standing === 'member') return <Row {...row} />;
  return <CheckRow {...row} isChecked={isTaken} onPress={() => onTick(!isTaken)} />;
}
