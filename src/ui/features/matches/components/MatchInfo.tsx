import type { Match } from '@turnout/core/model/match';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useOpenMap } from '@ui/shared/match/useOpenMap';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function MatchInfo({ match }: { match: Match }) {
  const { t } = useTranslation(['matches', 'terms']);
  const openMap = useOpenMap(match);
  const venue = match.venueName || t(openMap ? 'pinnedVenue' : 'noVenue');
  const side = t(match.isHome ? 'terms:side.home' : 'terms:side.away');
  const detail = `${side} · ${t('minutes', { minutes: match.durationMin })}`;
  return (
    <RowGroup>
      <Row
        icon="map-marker-outline"
        title={venue}
        detail={detail}
        aria-label={`${t('openMap', { venue })} · ${detail}`}
        trailing={openMap && <Icon name="open-in-new" tone="secondary" />}
        onPress={openMap}
      />
      {!!match.notes && (
        <Stack row gap="md" style={styles.notes}>
          <Icon name="text-box-outline" size={24} tone="accent" />
          <Stack grow>
            <Text selectable>{match.notes}</Text>
          </Stack>
        </Stack>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: SPACE.md } });
