import { reportFileName, type Report } from '@turnout/core/reports/report';
import { reportAsCsv } from '@turnout/core/reports/reportCsv';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { useCapture } from '@ui/shared/flyers/capture/useCapture';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useTranslation } from 'react-i18next';

import { ReportSheet, SHEET_SIZE } from '../sheets/ReportSheet';
import type { Sheet } from '../sheets/sheets';

/** Shares the page that is shown as a picture, or the whole report as CSV. */
export function ExportButtons({ report, sheet }: { report: Report; sheet: Sheet }) {
  const { t } = useTranslation('premium');
  const { sharing } = useDevice();
  const { locale } = useLocale();
  const { capture, stage } = useCapture();
  const name = reportFileName(report);
  const { page, pages } = sheet;

  const picture = useAction(async () =>
    sharing.shareImage({
      uri: await capture(<ReportSheet sheet={sheet} />, SHEET_SIZE),
      name: pages > 1 ? `${name}-${page}.png` : `${name}.png`,
    }),
  );
  const csv = useAction(() =>
    sharing.shareTextFile({
      text: reportAsCsv(report, locale),
      name: `${name}.csv`,
      type: 'text/csv',
    }),
  );

  return (
    <Stack row wrap gap="sm">
      <Button
        grow
        kind="secondary"
        icon="table"
        label={t('reports.shareCsv')}
        isBusy={csv.isRunning}
        onPress={csv.run}
      />
      <Button
        grow
        icon="image-outline"
        label={pages > 1 ? t('reports.sharePage', { page }) : t('reports.sharePicture')}
        isBusy={picture.isRunning}
        onPress={picture.run}
      />
      {stage}
    </Stack>
  );
}
