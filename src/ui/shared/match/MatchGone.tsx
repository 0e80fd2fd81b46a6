import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { GoneScreen } from '../components/GoneScreen';
import { useNavigator } from '../navigation/routes';

/** The props give another reason than that the match was deleted. */
export function MatchGone(reason: { title?: string; message?: string }) {
  const { t } = useTranslation('matches');
  const { popTo } = useNavigator();
  const { action, ...deleted } = t('missing', { returnObjects: true });
  return (
    <GoneScreen header={t('title')} icon="calendar-remove-outline" {...deleted} {...reason}>
      <Button label={action} onPress={() => popTo('Tabs', { screen: 'Calendar' })} />
    </GoneScreen>
  );
}
