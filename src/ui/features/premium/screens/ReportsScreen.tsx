import { REPORT_KINDS } from '@turnout/core/reports/report';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { Segments } from '@ui/shared/components/Segments';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { ExportButtons } from '../components/ExportButtons';
import { ReportPreview } from '../components/ReportPreview';
import { ReportsUpsell } from '../components/ReportsUpsell';
import { useReports } from '../hooks/useReports';

export function ReportsScreen({ route }: ScreenProps<'Reports'>) {
  const { t } = useTranslation('premium');
  const { year } = route.params;
  const { state, showReport, showPage } = useReports(year);
  return (
    <Screen
      title={t('reports.title', { year })}
      footer={state.kind === 'ready' && <ExportButtons report={state.report} sheet={state.sheet} />}
    >
      {state.kind === 'upsell' && <ReportsUpsell year={year} />}
      {state.kind === 'player' && (
        <EmptyState
          icon="file-chart-outline"
          title={t('reports.player.title')}
          message={t('reports.player.message')}
        />
      )}
      {'report' in state && (
        <Segments
          label={t('reports.choice')}
          options={REPORT_KINDS.map(value => ({ value, label: t(`reports.tab.${value}`) }))}
          value={state.report.kind}
          onChange={showReport}
        />
      )}
      {state.kind === 'empty' && (
        <EmptyState
          icon="file-outline"
          title={t('reports.empty.title', { year })}
          message={t(`reports.empty.${state.report.kind}`)}
        />
      )}
      {state.kind === 'ready' && <ReportPreview sheet={state.sheet} onTurn={showPage} />}
    </Screen>
  );
}
