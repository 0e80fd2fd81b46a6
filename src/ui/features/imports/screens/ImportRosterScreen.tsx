import { Button } from '@ui/shared/components/Button';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { Section } from '@ui/shared/components/Section';
import { useTranslation } from 'react-i18next';

import { PastedPlayerRow } from '../components/PastedPlayerRow';
import { PasteField } from '../components/PasteField';
import { usePastedRoster } from '../hooks/usePastedRoster';

export function ImportRosterScreen() {
  const { t } = useTranslation('imports');
  const { text, setText, players, count, problem, tick, add } = usePastedRoster();
  const names = players.filter(({ standing }) => standing !== 'doubtful');
  return (
    <Screen
      title={t('roster.title')}
      footer={
        <Button
          label={count > 0 ? t('roster.add', { count }) : t('roster.addNone')}
          disabled={count === 0 || !!problem}
          isBusy={add.isRunning}
          onPress={add.run}
        />
      }
    >
      <PasteField
        label={t('roster.label')}
        hint={t('roster.hint')}
        placeholder={t('roster.example')}
        error={problem}
        autoCapitalize="words"
        value={text}
        onChange={setText}
      />
      {players.length > 0 && (
        <Section title={t('roster.found', { count: names.length })}>
          <RowGroup>
            {players.map(({ key, ...player }) => (
              <PastedPlayerRow key={key} {...player} onTick={isTaken => tick(key, isTaken)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
