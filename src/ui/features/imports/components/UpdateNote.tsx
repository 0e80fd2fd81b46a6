import type { MatchUpdate } from '@turnout/core/imports/preview';
import { Chip } from '@ui/shared/components/Chip';
import { Segments } from '@ui/shared/components/Segments';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Decision } from '../plan';

const LOOKS = {
  move: { icon: 'calendar-arrow-right', tone: 'warning' },
  result: { icon: 'scoreboard-outline', tone: 'accent' },
  details: { icon: 'pencil-outline', tone: 'secondary' },
  cancel: { icon: 'calendar-remove-outline', tone: 'danger' },
} as const;

type UpdateNoteProps = {
  update: MatchUpdate;
  decision: Decision;
  onDecide(decision: Decision): void;
};

/** What a row changes about a match in the calendar, or the question whether it is that match. */
export function UpdateNote({
  update: { kind, isSure, was, match },
  decision,
  onDecide,
}: UpdateNoteProps) {
  const { t } = useTranslation('imports');
  const kickOff = useFormats().kickOff(was.startsAt);

  if (!isSure && kind !== 'cancel') {
    const question = t('update.doubt', { kickOff });
    return (
      <Stack gap="sm" style={styles.note}>
        <Text variant="meta" tone="warning">
          {question}
        </Text>
        <Segments
          label={question}
          options={[
            { value: false, label: t(kind === 'move' ? 'update.moveIt' : 'update.updateIt') },
            { value: true, label: t('update.addIt') },
          ]}
          value={decision.isAnotherMatch}
          onChange={isAnotherMatch => onDecide({ isTaken: true, isAnotherMatch })}
        />
      </Stack>
    );
  }

  const details = [
    was.opponent !== match.opponent && was.opponent,
    t(was.isHome ? 'side.home' : 'side.away', { ns: 'terms' }),
    was.venueName,
  ];
  const label = t(`update.${kind}`, { kickOff, details: joinFacts(details) });
  return (
    <Stack row style={styles.note}>
      <Chip label={label} {...LOOKS[kind]} />
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACE.md } });
