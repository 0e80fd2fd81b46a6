import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { Button } from '@ui/shared/components/Button';
import { CheckRow } from '@ui/shared/components/CheckRow';
import { Pill } from '@ui/shared/components/Pill';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { MOST_STARS } from '@ui/shared/flyers/content/content';
import type { Candidate } from '@ui/shared/flyers/content/subject';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { Sheet } from '@ui/shared/overlays/Sheet';
import { Avatar } from '@ui/shared/team/Avatar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const PLACE_ICONS = ['numeric-1-circle', 'numeric-2-circle', 'numeric-3-circle'] as const;

/** When all places are taken, a new pick takes the last one. */
function toggled(ids: string[], id: string): string[] {
  return ids.includes(id)
    ? ids.filter(other => other !== id)
    : [...ids.slice(0, MOST_STARS - 1), id];
}

type StarPickerProps = {
  candidates: Candidate[];
  featured: Candidate[];
  onChange(ids: string[]): void;
};

export function StarPicker({ candidates, featured, onChange }: StarPickerProps) {
  const { t } = useTranslation(['flyers', 'terms', 'common']);
  const { playerUnit } = SPORT_TRAITS[useTeam().sport];
  const [isOpen, setIsOpen] = useState(false);
  const ids = featured.map(({ id }) => id);
  return (
    <>
      <Pill icon="star-outline" label={t('stars.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('stars.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Stack row gap="md">
          <Stack grow>
            <Text tone="secondary">{t('stars.hint', { most: MOST_STARS })}</Text>
          </Stack>
          <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
        </Stack>
        <RowGroup>
          {candidates.map(player => {
            const place = PLACE_ICONS[ids.indexOf(player.id)];
            const figures = [
              t(`terms:count.${playerUnit}`, { count: player.goals }),
              t('terms:count.assists', { count: player.assists }),
            ];
            return (
              <CheckRow
                key={player.id}
                isChecked={!!place}
                checkedIcon={place}
                leading={<Avatar player={player} />}
                title={player.playerName}
                detail={joinFacts(figures)}

                onPress={() => onChange(toggled(ids, player.id))}
              />
            );
          })}
        </RowGroup>
      </Sheet>
    </>
  );
}
