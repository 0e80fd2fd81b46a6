import { useTranslation } from 'react-i18next';

import type { Size } from '../canvas';
import { FitText } from '../text/FitText';
import { Box } from './Box';
import { Shirt } from './Shirt';

type CallUpProps = Size & { shirt: string; color: string };

/** Stands in for the list while nobody has confirmed, which makes the flyer a call for players. */
export function CallUp({ width, height, shirt, color }: CallUpProps) {
  const { t } = useTranslation('flyers');
  return (
    <Box width={width} height={height} gap={6}>
      <Shirt mark="?" size={Math.min(width * 0.8, height - 140)} color={shirt} />
      <FitText text={t('art.whoIsIn')} voice="italic" color={color} size={68} width={width * 0.9} />
      <FitText
        text={t('art.shirtWaits')}
        voice="label"
        color={color}
        size={19}
        tracking={0.14}
        width={width * 0.9}
      />
    </Box>
  );
}
