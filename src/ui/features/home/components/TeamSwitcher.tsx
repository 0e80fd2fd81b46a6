import { selectTeamStates } from '@data/store/selectors';
import { comingMatches } from '@turnout/core/schedule/phase';
import { formatsFor } from '@turnout/core/wording/formats';
import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAction } from '@ui/shared/hooks/useAction';
import { useNow } from '@ui/shared/hooks/useNow';
import { useSession, useUserState } from '@ui/shared/hooks/useSession';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Sheet } from '@ui/shared/overlays/Sheet';
import { Crest } from '@ui/shared/team/Crest';
import { SPACE, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function SwitcherSheet({ onChosen }: { onChosen(): void }) {
  const { t } = useTranslation(['home', 'terms']);
  const { navigate } = useNavigator();
  const reader = useLocale();
  const now = useNow();
  const openId = useTeam().id;
  const states = useUserState(selectTeamStates);
  const openTeam = useAction(useSession().openTeam);
  const choosing = (action: () => void) => () => {
    onChosen();
    action();
  };
  return (
    <>
      <RowGroup>
        {states.map(({ team, matches }) => {
          const [next] = comingMatches(Object.values(matches), now);
          const { kickOff } = formatsFor({ ...reader, timeZone: team.timeZone });
          return (
            <Row
              key={team.id}
              role="radio"
              aria-checked={team.id === openId}
              leading={<Crest side={team} size={40} />}
              title={team.name}
              detail={
                next
                  ? t('switcher.next', { kickOff: kickOff(next.startsAt) })
                  : t(`terms:sport.${team.sport}`)
              }
              trailing={team.id === openId ? <Icon name="check-circle" tone="accent" /> : null}
              onPress={choosing(() => openTeam.run(team.id))}
            />
          );
        })}
      </RowGroup>
      <Stack row wrap gap="sm">
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t('switcher.create')}
          onPress={choosing(() => navigate('CreateTeam'))}
        />
        <Button
          grow
          kind="secondary"
          icon="login-variant"
          label={t('switcher.join')}
          onPress={choosing(() => navigate('JoinTeam'))}
        />
      </Stack>
    </>
  );
}

export function TeamSwitcher() {
  const { t } = useTranslation('home');
  const team = useTeam();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={t('switcher.open', { team: team.name })}
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      >
        <Crest side={team} size={40} />
        <Text variant="section" numberOfLines={2} style={styles.name}>
          {team.name}
        </Text>
        <Icon name="chevron-down" tone="secondary" />
      </Touchable>
      <Sheet title={t('switcher.title')} isOpen={isOpen} onClose={close}>
        <SwitcherSheet onChosen={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  opener: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
});
