import { REPORT_KINDS, reportOf } from '@turnout/core/reports/report';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '../sheets/ReportSheet';
import { sheetsOf } from '../sheets/sheets';
import { Showcase } from './Showcase';

export function ReportsUpsell({ year }: { year: number }) {
  const { t } = useTranslation('premium');
  const { navigate } = useNavigator();
  const state = useWholeTeam();
  const firstPages = REPORT_KINDS.map(kind => {
    const report = reportOf(state, kind, year);
    return sheetsOf(report)[0] ?? { report, page: 1, pages: 1 };
  });
  return (
    <>
      <Showcase
        items={firstPages}
        renderItem={(sheet, width) => <ReportSheet sheet={sheet} width={width} />}
      >
        <Stack gap="xs">
          <Text role="heading" variant="section" tone="onHero" centered>
            {t('reports.upsell.title')}
          </Text>
          <Text tone="onHeroSoft" centered>
            {t('reports.upsell.message')}
          </Text>
        </Stack>
      </Showcase>
      <Button icon="crown" label={t('reports.upsell.action')} onPress={() => navigate('Premium')} />
    </>
  );
}
