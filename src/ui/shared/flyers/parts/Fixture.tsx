import { useTranslation } from 'react-i18next';

import type { FlyerContent } from '../content/content';
import { FitText, type Align } from '../text/FitText';
import { Box } from './Box';

export const FIXTURE_HEIGHT = 104;

type FixtureProps = {
  content: FlyerContent;
  width: number;
  color: string;
  highlight: string;
  align?: Align;
};

/** Against whom, when and where, for a flyer whose subject is the players. */
export function Fixture({ content, color, highlight, ...column }: FixtureProps) {
  const { t } = useTranslation('flyers');
  const { opponent, when, venue } = content;
  return (
    <Box height={FIXTURE_HEIGHT} gap={4}>
      <FitText
        text={t('art.against', { opponent })}
        color={color}
        size={42}
        height={42}
        {...column}
      />
      <FitText
        text={when.kickOff}
        voice="label"
        color={highlight}
        size={23}
        tracking={0.05}
        {...column}
      />
      <FitText
        text={venue}
        voice="label"
        color={color}
        size={18}
        height={30}
        tracking={0.06}
        {...column}
      />
    </Box>
  );
}
