import type { Expense } from '@turnout/core/model/expense';
import { Chip } from '@ui/shared/components/Chip';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { CATEGORY_ICONS } from '@ui/shared/team/categoryIcons';
import { Crest } from '@ui/shared/team/Crest';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function ExpenseFacts({ expense }: { expense: Expense }) {
  const { t } = useTranslation('terms');
  const { navigate } = useNavigator();
  const formats = useFormats();
  const match = useTeamState(state => state.matches[expense.matchId ?? '']);
  return (
    <RowGroup>
      <Stack gap="md" style={styles.summary}>
        <Stack>
          <Text variant="score">{formats.money(expense.amount, expense.currency)}</Text>
          <Text role="heading" variant="cardTitle">
            {expense.description}
          </Text>
        </Stack>
        <Stack row wrap gap="sm">
          <Chip icon={CATEGORY_ICONS[expense.category]} label={t(`category.${expense.category}`)} />
          <Chip icon="calendar-blank-outline" label={formats.date(expense.date)} />
        </Stack>
      </Stack>
      {match && (
        <Row
          leading={<Crest side={{ name: match.opponent }} size={38} />}
          title={match.opponent}
          detail={formats.kickOff(match.startsAt)}
          onPress={() => navigate('Match', { matchId: match.id })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACE.lg } });
