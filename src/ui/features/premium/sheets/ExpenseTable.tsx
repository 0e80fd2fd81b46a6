import type { ExpenseReport } from '@turnout/core/reports/report';
import { WHITE, type FlyerPalette } from '@ui/shared/flyers/palette';
import { Box, Line } from '@ui/shared/flyers/parts/Box';
import { FitText } from '@ui/shared/flyers/text/FitText';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useTranslation } from 'react-i18next';

import { BlankRows, SOFT_WHITE, stripeAt, TABLE, TableRow } from './TableRow';

type TableProps = { report: ExpenseReport; palette: FlyerPalette };

const LIST_HEIGHT = TABLE.height - 112;
const TALLEST_ROW = 54;
const NOTE = { voice: 'label', color: SOFT_WHITE, size: 14 } as const;

function Totals({ report: { byCategory, total, currency, year }, palette }: TableProps) {
  const { t } = useTranslation(['premium', 'terms']);
  const { money } = useFormats();
  return (
    <Box gap={4}>
      <Line width={TABLE.width} gap={4}>
        {byCategory.map(part => (
          <Box
            key={part.category}
            flex={1}
            height={52}
            borderRadius={4}
            backgroundColor={palette.deep}
          >
            <FitText
              {...NOTE}
              text={t(`terms:category.${part.category}`)}
              tracking={0.1}
              width={104}
            />
            <FitText text={money(part.total, currency)} color={WHITE} size={23} width={104} />
          </Box>
        ))}
      </Line>
      <TableRow height={46} ground={palette.bright}>
        <FitText
          text={t('reports.yearTotal', { year })}
          voice="italic"
          color={palette.deep}
          size={26}
          width={210}
          align="left"
        />
        <FitText
          text={money(total, currency)}
          color={palette.deep}
          size={34}
          width={220}
          align="right"
        />
      </TableRow>
    </Box>
  );
}

export function ExpenseTable({ report, palette }: TableProps) {
  const { t } = useTranslation('terms');
  const formats = useFormats();
  const height = Math.min(TALLEST_ROW, Math.floor(LIST_HEIGHT / report.expenses.length));
  const size = 11 + height * 0.25;
  return (
    <>
      <Box>
        {report.expenses.map(({ id, date, description, category, amount, currency }, at) => (
          <TableRow key={id} height={height} ground={stripeAt(at)}>
            <FitText
              {...NOTE}
              text={formats.date(date)}
              color={palette.bright}
              width={76}
              align="left"
            />
            <FitText
              text={description}
              color={WHITE}
              size={size}
              width={210}
              height={height - 2}
              align="left"
            />
            <FitText {...NOTE} text={t(`category.${category}`)} width={68} align="left" />
            <FitText
              text={formats.money(amount, currency)}
              color={WHITE}
              size={size}
              width={76}
              align="right"
            />
          </TableRow>
        ))}
        <BlankRows after={report.expenses.length} height={height} room={LIST_HEIGHT} />
      </Box>
      <Totals report={report} palette={palette} />
    </>
  );
}
