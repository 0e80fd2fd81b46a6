import { managesTeam, rosterOf, type Membership } from '@turnout/core/model/membership';
import { GroupCell } from '@ui/shared/components/GroupCell';
import { LongList } from '@ui/shared/components/LongList';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { useIsManager, useMe, useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { SPACE } from '@ui/shared/theme/tokens';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormerPlayers } from '../components/FormerPlayers';
import { MemberChangeRow } from '../components/MemberChangeRow';
import { MemberRow } from '../components/MemberRow';
import { RosterHeader } from '../components/RosterHeader';

const managersFirst = (a: Membership, b: Membership) =>
  Number(managesTeam(b)) - Number(managesTeam(a));

export function TeamScreen() {
  const { t } = useTranslation(['common', 'teams']);
  const { navigate } = useNavigator();
  const me = useMe();
  const isManager = useIsManager();
  const memberships = useTable('memberships');
  const roster = useMemo(() => rosterOf(memberships).sort(managersFirst), [memberships]);
  return (
    <Screen
      kind="tab"
      title={t('tabs.Team')}
      hasOwnScroll
      actions={
        isManager && (
          <RoundButton
            icon="pencil-outline"
            label={t('teams:settings.title')}
            onPress={() => navigate('TeamSettings')}
          />
        )
      }
    >
      <LongList
        data={roster}
        keyExtractor={member => member.id}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === roster.length - 1}>
            <MemberRow member={item} />
          </GroupCell>
        )}
        ListHeaderComponent={<RosterHeader roster={roster} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <>
            {isManager && <FormerPlayers />}
            {roster.length > 1 && (
              <RowGroup>
                <MemberChangeRow member={me} kind="leave" />
              </RowGroup>
            )}
          </>
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  footer: { gap: SPACE.md, paddingTop: SPACE.md },
});
