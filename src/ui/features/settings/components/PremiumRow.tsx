import { Row } from '@ui/shared/components/Row';
import { useIsPremium, useTeam } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function PremiumRow() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigator();
  const isPremium = useIsPremium();
  const { name } = useTeam();
  return (
    <Row
      icon={isPremium ? 'crown' : 'crown-outline'}
      title={t('premium.title')}
      detail={isPremium ? t('premium.active', { team: name }) : t('premium.offer')}
      onPress={() => navigate('Premium')}
    />
  );
}
