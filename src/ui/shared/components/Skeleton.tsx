import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Card } from './Card';
import { Stack } from './Stack';

/** Stands where a list of rows will be, on first load only. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Stack key={row} row gap="md">
          <View style={[styles.bone, styles.disc]} />
          <Stack grow gap="sm">
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.detail]} />
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  bone: { borderRadius: RADIUS.pill, backgroundColor: palette.inset },
  disc: { width: 44, height: 44 },
  title: { width: '65%', height: 14 },
  detail: { width: '40%', height: 10 },
}));
