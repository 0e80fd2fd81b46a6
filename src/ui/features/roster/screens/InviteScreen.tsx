import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Screen } from '@ui/shared/components/Screen';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { Crest } from '@ui/shared/team/Crest';
import { PALETTES, RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { InviteCode } from '../components/InviteCode';
import { useInvite } from '../hooks/useInvite';

// Cameras read dark on light best, whatever the theme.
const QR_COLORS = { color: PALETTES.light.text, backgroundColor: PALETTES.light.card };

export function InviteScreen() {
  const { t } = useTranslation('roster');
  const { team, link, share, renew } = useInvite();
  const isManager = useIsManager();
  return (
    <Screen
      title={t('invite.title')}
      footer={<Button icon="share-variant-outline" label={t('invite.share')} onPress={share} />}
    >
      <Card style={styles.card}>
        <Stack row gap="sm">
          <Crest side={team} size={36} />
          <Text variant="cardTitle" style={styles.name}>
            {team.name}
          </Text>
        </Stack>
        <View accessible role="img" aria-label={t('invite.qr')} style={styles.qr}>
          <QRCode value={link} size={208} quietZone={SPACE.xl} {...QR_COLORS} />
        </View>
        <InviteCode code={team.inviteCode} isLarge />
        <Text tone="secondary" centered>
          {t('invite.hint')}
        </Text>
      </Card>
      {isManager && (
        <Button
          kind="quiet"
          icon="refresh"
          label={t('invite.renew.label')}
          isBusy={renew.isRunning}
          onPress={renew.run}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  name: { flexShrink: 1 },
  qr: { overflow: 'hidden', borderRadius: RADIUS.control },
});
