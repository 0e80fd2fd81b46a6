import { Icon } from '@ui/shared/components/Icon';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { TEMPLATES } from '@ui/shared/flyers/catalogue';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { themedStyles, usePalette } from '@ui/shared/theme/theme';
import { FONTS, RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { PremiumState } from '../hooks/usePremium';
import { Showcase } from './Showcase';
import { TemplatePreview } from './TemplatePreview';

const SAMPLES = [
  TEMPLATES.find(({ isStar }) => isStar),
  TEMPLATES.find(({ premium, isStar, type }) => premium && !isStar && type === 'match'),
  TEMPLATES.find(({ premium, isStar, type }) => premium && !isStar && type === 'result'),
].filter(template => template !== undefined);

function Plaque({ state }: { state: PremiumState }) {
  const { t } = useTranslation(['premium', 'common']);
  const styles = useStyles();
  const { onHero } = usePalette();
  const formats = useFormats();
  if (state.kind !== 'loading' && state.kind !== 'offer' && state.kind !== 'active') return null;
  return (
    <Stack row gap="sm" justify="center" style={styles.plaque}>
      {state.kind === 'active' && <Icon name="check-decagram" tone="onHeroSoft" />}
      {state.kind === 'loading' ? (
        <ActivityIndicator aria-label={t('common:loading')} color={onHero} />
      ) : (
        <Text variant="cardTitle" tone="onHero" centered style={styles.plaqueText}>
          {state.kind === 'active'
            ? t('activeUntil', { date: formats.date(state.until) })
            : t(`price.${state.product.period}`, { price: state.product.price })}
        </Text>
      )}
    </Stack>
  );
}

export function PremiumHero({ state }: { state: PremiumState }) {
  const { t } = useTranslation('premium');
  return (
    <Showcase
      items={SAMPLES}
      renderItem={(template, width) => <TemplatePreview template={template} width={width} />}
    >
      <Stack>
        <Text variant="figure" tone="onHero" centered style={useStyles().product}>
          {t('product')}
        </Text>
        <Text tone="onHeroSoft" centered>
          {t('pitch', { team: useTeam().name })}
        </Text>
      </Stack>
      <Plaque state={state} />
    </Showcase>
  );
}

const useStyles = themedStyles(palette => ({
  product: { fontFamily: FONTS.displayItalic, textTransform: 'uppercase', letterSpacing: 1 },
  plaque: {
    minHeight: 48,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.heroInset,
  },
  plaqueText: { flexShrink: 1 },
}));
