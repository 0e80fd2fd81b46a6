import { selectUnsentCount } from '@data/store/selectors';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../components/Chip';
import { useDeviceState } from '../hooks/useRuntime';
import { SessionContext, useUserState } from '../hooks/useSession';
import { SPACE } from '../theme/tokens';
import { OutboxNotices } from './OutboxNotices';

function OfflineChip({ hasPending }: { hasPending: boolean }) {
  const { t } = useTranslation('sync');
  return (
    <View aria-live="polite" style={styles.chip}>
      <Chip tone="warning" icon="cloud-off-outline" label={t(hasPending ? 'pending' : 'offline')} />
    </View>
  );
}

function OutboxStatus({ isOffline }: { isOffline: boolean }) {
  const isHeldUp = useUserState(
    state => (isOffline || state.outbox.isStalled) && selectUnsentCount(state) > 0,
  );
  return (
    <>
      {(isOffline || isHeldUp) && <OfflineChip hasPending={isHeldUp} />}
      <OutboxNotices />
    </>
  );
}

/** Shown under the header of whichever screen is in front. */
export function SyncStatus() {
  const isFocused = useIsFocused();
  const isSignedIn = useContext(SessionContext) !== null;
  const isOffline = useDeviceState(state => state.isOffline);
  if (!isFocused) return null;
  return isSignedIn ? (
    <OutboxStatus isOffline={isOffline} />
  ) : (
    isOffline && <OfflineChip hasPending={false} />
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
