import { Text } from '@ui/shared/components/Text';
import { PitchLines } from '@ui/shared/team/PitchLines';
import { usePalette } from '@ui/shared/theme/theme';
import { FONTS, RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

function Turf() {
  const { heroTop, heroBottom } = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="turf" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={heroTop} />
            <Stop offset="1" stopColor={heroBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#turf)" />
      </Svg>
    </View>
  );
}

function TickShield() {
  const { onHero, heroTop } = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {/* In the pitch's own coordinates, so that it stays inside the centre circle at any size. */}
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Path d="M180 91 205 98.5V120c0 14-10.5 24-25 30-14.5-6-25-16-25-30V98.5Z" fill={onHero} />
        <Path
          d="m168 119.5 8.5 8.5 16-17"
          fill="none"
          stroke={heroTop}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** Takes the height that the form leaves. Its foot runs on under the form's rounded corners. */
export function BrandHero() {
  const { t } = useTranslation('auth');
  const { onHero } = usePalette();
  return (
    <View style={styles.hero}>
      <Turf />
      <View style={styles.pitch}>
        <PitchLines sport="soccer" color={onHero} opacity={0.22} />
        <TickShield />
      </View>
      <Text role="heading" variant="score" tone="onHero" centered style={styles.name}>
        Turnout
      </Text>
      <Text variant="button" tone="onHeroSoft" centered style={styles.tagline}>
        {t('tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -RADIUS.sheet, paddingBottom: RADIUS.sheet + SPACE.xl },
  pitch: { flexGrow: 1, minHeight: 112 },
  name: { fontFamily: FONTS.displayItalic, textTransform: 'uppercase', letterSpacing: 1 },
  tagline: { paddingHorizontal: SPACE.lg },
});
