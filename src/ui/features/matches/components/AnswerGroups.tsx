import { answerOf, type Standing } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { Segments } from '@ui/shared/components/Segments';
import { Text } from '@ui/shared/components/Text';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { STANDING_LOOKS } from '@ui/shared/match/looks';
import { useTurnout } from '@ui/shared/match/useTurnout';
import { Avatar } from '@ui/shared/team/Avatar';
import { useState } from 'react';
import { shirtOf } from '@ui/shared/team/shirtOf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnswerFor } from '../hooks/useAnswerFor';

const GROUPS = ['going', 'notGoing', 'noAnswer'] as const;

export function AnswerGroups({ match }: { match: Match }) {
  const { t } = useTranslation(['matches', 'terms']);
  const isManager = useIsManager();
  const answerFor = useAnswerFor(match);
  const { answers, turnout } = useTurnout(match.id);
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('going');
  const isEmpty = turnout[group].length === 0;

  function detailOf({ id, shirtNumber, position }: Membership) {
    const answer = answerOf(answers, id);
    if (answer?.outdated) return t(`answers.beforeMove.${answer.response}`);
    return joinFacts([shirtOf({ shirtNumber }), position]);
  }

  const list = (standing: Standing) => (
    <View role="group" aria-label={t(`terms:group.${standing}`)}>
      <RowGroup>
        {turnout[standing].map((member, index) => (
          <Row
            key={member.id}
            leading={<Avatar player={member} />}
            title={member.playerName}
            detail={
              standing === 'waiting' ? t('answers.place', { place: index + 1 }) : detailOf(member)
            }
            trailing={
              <Icon name={STANDING_LOOKS[standing].icon} tone={STANDING_LOOKS[standing].tone} />
            }
            onPress={() => answerFor(member, standing)}
          />
        ))}
      </RowGroup>
    </View>
  );

  const options = GROUPS.map(value => ({
    value,
    label: t('answers.group', {
      standing: t(`terms:group.${value}`),
      size: turnout[value].length,
    }),
  }));

  return (
    <>
      <Segments label={t('answers.label')} options={options} value={group} onChange={setGroup} />
      {isEmpty ? (
        <Card>
          <Text tone="secondary" centered>
            {t(`answers.nobody.${group}`)}
          </Text>
        </Card>
      ) : (
        list(group)
      )}
      {group === 'going' && turnout.waiting.length > 0 && (
        <Section title={t('answers.waitlist')}>{list('waiting')}</Section>
      )}
      {isManager && !isEmpty && (
        <Text variant="meta" tone="secondary" centered>
          {t('answers.managerHint')}
        </Text>
      )}
    </>
  );
}
