import { MAX_PLAYER_FIGURE } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import { Row } from '@ui/shared/components/Row';
import { Stepper } from '@ui/shared/forms/Stepper';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { Avatar } from '@ui/shared/team/Avatar';
import { useController } from 'react-hook-form';
import { shirtOf } from '@ui/shared/team/shirtOf';
import { useTranslation } from 'react-i18next';

import type { ResultForm } from '../hooks/useResultForm';

export type EnteredFigure = 'goals' | 'assists';

type ScorerRowProps = Pick<ResultForm, 'control'> & {
  player: Membership;
  index: number;
  figure: EnteredFigure;
  playerUnit: 'goals' | 'points';
  hasPicture: boolean;
};

/** Steps one of a player's two figures, and names the other under the player. */
export function ScorerRow({
  control,
  player,
  index,
  figure,
  playerUnit,
  hasPicture,
}: ScorerRowProps) {
  const { t } = useTranslation(['results', 'terms']);
  const { value: stat, onChange } = useController({ control, name: `playerStats.${index}` }).field;
  const units = { goals: playerUnit, assists: 'assists' } as const;
  const other = figure === 'goals' ? 'assists' : 'goals';
  const details = [
    shirtOf(player),
    !player.active && t('formerPlayer'),
    stat?.[other] && t(`terms:count.${units[other]}`, { count: stat[other] }),
  ];
  return (
    <Row
      title={player.playerName}
      detail={joinFacts(details)}
      leading={hasPicture && <Avatar player={player} />}
      trailing={
        <Stepper
          key={figure}
          label={t(`figureOf.${units[figure]}`, { name: player.playerName })}
          value={stat?.[figure] ?? 0}
          max={MAX_PLAYER_FIGURE}
          onChange={value => onChange({ ...stat, [figure]: value })}
        />
      }
    />
  );
}
