import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { Text } from '@ui/shared/components/Text';
import { useUser } from '@ui/shared/hooks/useSession';
import { useTranslation } from 'react-i18next';

import { useCalendarFeed } from '../hooks/useCalendarFeed';

export function CalendarFeedScreen() {
  const { t } = useTranslation('reminders');
  const { reminderMinutes } = useUser();
  const { address, add, share, replace, stop } = useCalendarFeed();

  const footer = (
    <Button icon="calendar-plus" label={t('feed.add')} isBusy={add.isRunning} onPress={add.run} />
  );
  return (
    <Screen title={t('feed.title')} footer={footer}>
      {address ? (
        <Card>
          <Text role="heading" variant="cardTitle">
            {t('feed.address')}
          </Text>
          <Text variant="meta" tone="accent" selectable>
            {address}
          </Text>
          <Text tone="secondary">{t('feed.addressHint')}</Text>
        </Card>
      ) : (
        <EmptyState
          icon="calendar-sync-outline"
          title={t('feed.headline')}
          message={t('feed.message')}
        />
      )}
      <RowGroup>
        <Row icon="sync" title={t('feed.updates')} detail={t('feed.updatesDetail')} />
        <Row icon="map-marker-outline" title={t('feed.place')} detail={t('feed.placeDetail')} />
        <Row icon="alarm" title={t('feed.alarm')} detail={t(`lead.minutes${reminderMinutes}`)} />
      </RowGroup>
      <RowGroup>
        <Row icon="share-variant-outline" title={t('feed.share')} onPress={share.run} />
        {!!address && <Row icon="refresh" title={t('feed.replace')} onPress={replace.run} />}
        {!!address && (
          <Row icon="link-variant-off" title={t('feed.stop')} isDestructive onPress={stop.run} />
        )}
      </RowGroup>
    </Screen>
  );
}
