import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { themedStyles } from '@ui/shared/theme/theme';
import { SPACE } from '@ui/shared/theme/tokens';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState icon="lifebuoy" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

/** Restarts the screens only. The session and its outbox live above it, and are untouched. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.page },
}));
