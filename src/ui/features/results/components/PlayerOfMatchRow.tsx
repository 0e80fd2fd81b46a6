import type { Membership } from '@turnout/core/model/membership';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

type PlayerOfMatchRowProps = {
  players: Membership[];
  value?: string | null;
  onChange(membershipId: string | null): void;
};

export function PlayerOfMatchRow({ players, value, onChange }: PlayerOfMatchRowProps) {
  const { t } = useTranslation(['results', 'terms']);
  const { choose } = useDialogs();
  const title = t('terms:playerOfMatch');
  const chosen = players.find(player => player.id === value);

  async function pick() {
    const picked = await choose<string | null>({
      title,
      choices: [
        !!chosen && { value: null, label: t('nobody'), icon: 'star-off-outline' },
        ...players.map(player => ({
          value: player.id,
          label: player.playerName,
          detail: player.active ? undefined : t('formerPlayer'),
          leading: <Avatar player={player} />,
        })),
      ],
    });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <RowGroup>
      <Row
        icon={chosen ? 'star' : 'star-outline'}
        title={title}
        value={chosen?.playerName ?? t('optional')}
        onPress={pick}
      />
    </RowGroup>
  );
}
