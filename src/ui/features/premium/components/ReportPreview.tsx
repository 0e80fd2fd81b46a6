import { RoundButton } from '@ui/shared/components/RoundButton';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWidth } from '@ui/shared/hooks/useWidth';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportSheet, SHEET_SIZE } from '../sheets/ReportSheet';
import { REPORT_TITLES, type Sheet } from '../sheets/sheets';

export function ReportPreview({ sheet, onTurn }: { sheet: Sheet; onTurn(page: number): void }) {
  const { t } = useTranslation(['premium', 'terms']);
  const { width, onLayout } = useWidth();
  const { report, page, pages } = sheet;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('reports.preview', { title: t(REPORT_TITLES[report.kind]) })}
        style={styles.frame}
        onLayout={onLayout}
      >
        {!!width && <ReportSheet sheet={sheet} width={width} />}
      </View>
      {pages > 1 && (
        <Stack row justify="space-between">
          <RoundButton
            icon="chevron-left"
            label={t('reports.previousPage')}
            disabled={page === 1}
            onPress={() => onTurn(page - 1)}
          />
          <Text variant="button" aria-live="polite">
            {t('reports.page', { page, pages })}
          </Text>
          <RoundButton
            icon="chevron-right"
            label={t('reports.nextPage')}
            disabled={page === pages}
            onPress={() => onTurn(page + 1)}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SHEET_SIZE.width / SHEET_SIZE.height,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
