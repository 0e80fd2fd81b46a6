import { CANVASES, WIDTH } from '@ui/shared/flyers/canvas';
import { flyerPalette, WHITE } from '@ui/shared/flyers/palette';
import { Backdrop } from '@ui/shared/flyers/parts/Backdrop';
import { Box, Layer, Line, Page } from '@ui/shared/flyers/parts/Box';
import { TeamCrest } from '@ui/shared/flyers/parts/Crests';
import { Scaled } from '@ui/shared/flyers/parts/Scaled';
import { FitText } from '@ui/shared/flyers/text/FitText';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useTranslation } from 'react-i18next';

import { ExpenseTable } from './ExpenseTable';
import { LeaderTable } from './LeaderTable';
import { REPORT_TITLES, type Sheet } from './sheets';
import { SOFT_WHITE, TABLE } from './TableRow';

export const SHEET_SIZE = CANVASES.post;

/** Without `width` it is unscaled, as a capture needs it. */
export function ReportSheet({ sheet, width = WIDTH }: { sheet: Sheet; width?: number }) {
  const { t } = useTranslation(['premium', 'terms']);
  const team = useTeam();
  const palette = flyerPalette(team.color);
  const { report, page, pages } = sheet;
  return (
    <Scaled size={SHEET_SIZE} width={width}>
      <Backdrop size={SHEET_SIZE} palette={palette} sport={team.sport} />
      <Page top={SHEET_SIZE.inset} bottom={SHEET_SIZE.inset + 4}>
        <Line width={TABLE.width} justifyContent="space-between">
          <Box gap={2} alignItems="flex-start">
            <FitText
              text={team.name}
              voice="label"
              color={WHITE}
              size={21}
              height={30}
              tracking={0.16}
              width={380}
              align="left"
            />
            <Line gap={4}>
              <FitText
                hugs
                text={t(REPORT_TITLES[report.kind])}
                voice="italic"
                color={WHITE}
                size={46}
                width={280}
                align="left"
              />
              <FitText
                hugs
                text={report.year}
                voice="italic"
                color={palette.bright}
                size={46}
                width={96}
              />
            </Line>
          </Box>
          <TeamCrest team={team} size={84} ground={palette.dark} />
        </Line>
        <Box {...TABLE} justifyContent="space-between">
          {report.kind === 'expenses' ? (
            <ExpenseTable report={report} palette={palette} />
          ) : (
            <LeaderTable report={report} palette={palette} />
          )}
        </Box>
      </Page>
      {pages > 1 && (
        <Layer bottom={11} left={0}>
          <FitText
            text={t('reports.page', { page, pages })}
            voice="label"
            color={SOFT_WHITE}
            size={14}
            tracking={0.16}
            width={WIDTH}
          />
        </Layer>
      )}
    </Scaled>
  );
}
