import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Stack } from '@ui/shared/components/Stack';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Crest } from '@ui/shared/team/Crest';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { InviteCode } from './InviteCode';

export function TeamCard({ playerCount }: { playerCount: number }) {
  const { t } = useTranslation(['roster', 'terms']);
  const { navigate } = useNavigator();
  const team = useTeam();
  const facts = [t(`terms:sport.${team.sport}`), t('terms:count.players', { count: playerCount })];
  return (
    <>
      <Banner
        picture={<Crest side={team} size={72} isOnHero />}
        name={team.name}
        facts={joinFacts(facts)}
      />
      <Card>
        <Stack row wrap gap="sm" justify="space-between">
          <InviteCode code={team.inviteCode} />
          <Button icon="qrcode" label={t('invite.open')} onPress={() => navigate('Invite')} />
        </Stack>
      </Card>
    </>
  );
}
