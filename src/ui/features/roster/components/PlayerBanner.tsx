import { managesTeam, type Membership } from '@turnout/core/model/membership';
import { Chip } from '@ui/shared/components/Chip';
import { Avatar } from '@ui/shared/team/Avatar';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberFacts } from '../hooks/useMemberFacts';
import { Banner } from './Banner';

export function PlayerBanner({ member }: { member: Membership }) {
  const { t } = useTranslation('terms');
  const styles = useStyles();
  const factsOf = useMemberFacts();
  return (
    <Banner
      picture={
        <View style={styles.ring}>
          <Avatar player={member} size={72} />
        </View>
      }
      name={member.playerName}
      facts={factsOf(member)}
      chip={managesTeam(member) && <Chip tone="accent" label={t('role.manager')} />}
    />
  );
}

const useStyles = themedStyles(palette => ({
  ring: { borderWidth: 3, borderRadius: RADIUS.pill, borderColor: palette.onHero },
}));
