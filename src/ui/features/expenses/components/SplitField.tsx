import { byPlayerName, rosterOf } from '@turnout/core/model/membership';
import { Button } from '@ui/shared/components/Button';
import { Pill } from '@ui/shared/components/Pill';
import { Stack } from '@ui/shared/components/Stack';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { FieldNote } from '@ui/shared/forms/Field';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSplitSummary } from '../hooks/useSplitSummary';

type SplitFieldProps = {
  /** The membership ids of those who pay, or null for no split. */
  value: string[] | null;
  onChange(payers: string[] | null): void;
  error?: string;
  typedAmount: string | number;
  going: string[];
};

export function SplitField({ value, onChange, error, typedAmount, going }: SplitFieldProps) {
  const { t } = useTranslation('expenses', { keyPrefix: 'split' });
  const memberships = useTable('memberships');
  const summary = useSplitSummary(typedAmount, value?.length ?? 0);
  // Someone who has left keeps their place in a split that they were part of.
  const [saved] = useState(value);
  const players = Object.values(memberships)
    .filter(member => member.active || saved?.includes(member.id))
    .sort(byPlayerName);
  const chooseEveryone = () => onChange(rosterOf(memberships).map(member => member.id));

  return (
    <Stack>
      <SwitchRow
        icon="account-cash-outline"
        title={t('title')}
        detail={summary}
        value={value !== null}
        onChange={isOn => onChange(isOn ? (saved ?? going) : null)}
      />
      <FieldNote error={error} />
      {value && (
        <>
          <Stack row wrap>
            {going.length > 0 && (
              <Button kind="quiet" label={t('going')} onPress={() => onChange(going)} />
            )}
            <Button kind="quiet" label={t('everyone')} onPress={chooseEveryone} />
            <Button kind="quiet" label={t('nobody')} onPress={() => onChange([])} />
          </Stack>
          <Stack row wrap gap="sm">
            {players.map(({ id, playerName }) => {
              const isChosen = value.includes(id);
              return (
                <Pill
                  key={id}
                  label={playerName}
                  icon={isChosen ? 'check' : 'plus'}
                  isChosen={isChosen}
                  onPress={() =>
                    onChange(isChosen ? value.filter(other => other !== id) : [...value, id])
                  }
                />
              );
            })}
          </Stack>
        </>
      )}
    </Stack>
  );
}
