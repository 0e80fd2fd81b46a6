import { SPORT_TRAITS } from '@turnout/core/model/sports';
import type { ScoreSheet } from '@turnout/core/stats/scoreSheet';
import { Button } from '@ui/shared/components/Button';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Segments } from '@ui/shared/components/Segments';
import { Stack } from '@ui/shared/components/Stack';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultForm } from '../hooks/useResultForm';
import { useRoomForPictures } from '@ui/shared/team/useRoomForPictures';
import { ScorerRow, type EnteredFigure } from './ScorerRow';

export function ScorerList({
  control,
  sheet,
}: Pick<ResultForm, 'control'> & { sheet: ScoreSheet }) {
  const { t } = useTranslation(['results', 'terms']);
  const { playerUnit } = SPORT_TRAITS[useTeam().sport];
  const [figure, setFigure] = useState<EnteredFigure>('goals');
  const [shown, setShown] = useState(sheet.expected);
  const { hasPicture, onLayout } = useRoomForPictures();
  const hidden = sheet.players.length - shown;
  return (
    <Stack gap="md" onLayout={onLayout}>
      <Segments<EnteredFigure>
        label={t('figureToEnter')}
        options={[
          { value: 'goals', label: t(`terms:unit.${playerUnit}`) },
          { value: 'assists', label: t('terms:unit.assists') },
        ]}
        value={figure}
        onChange={setFigure}
      />
      <RowGroup>
        {sheet.players.slice(0, shown).map((player, index) => (
          <ScorerRow
            key={player.id}
            {...{ control, player, index, figure, playerUnit, hasPicture }}
          />
        ))}
        {hidden > 0 && (
          <Button
            kind="quiet"
            icon="account-plus-outline"
            label={t('morePlayers', { count: hidden })}
            onPress={() => setShown(sheet.players.length)}
          />
        )}
      </RowGroup>
    </Stack>
  );
}
