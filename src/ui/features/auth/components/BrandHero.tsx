import { Text } from '@ui/shared/components/Text';
import { Turf } from '@ui/shared/team/Turf';
import { usePalette } from '@ui/shared/theme/theme';
import { FONTS, RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

const PITCH = 'M68 104H292L356 194H4Z';
const MARKINGS =
  'M180 104V194M57 119.5H100L77 171H20.400M303 119.5H260L283 171H339.600M48.5 131.5H66L51 155H31.700M311.5 131.5H294L309 155H328.300';
const SHIELD = 'M180 20 230 35V78C230 106 209 126 180 138 151 126 130 106 130 78V35Z';
const SHIELD_TRIM =
  'M180 29 221.5 41.5V78C221.5 101 204.5 118 180 129 155.5 118 138.5 101 138.5 78V41.5Z';
const PLAYERS = [
  [84, 112],
  [270, 114],
  [116, 128],
  [244, 134],
  [62, 146],
  [296, 148],
  [108, 160],
  [256, 168],
  [212, 178],
  [150, 182],
  [70, 184],
] as const;

/** The shield stands on the centre spot, with a full team around it. */
function PitchScene() {
  const { onHero, onHeroSoft, heroTop, heroInset } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 12 360 190" preserveAspectRatio="xMidYMax meet">
      <G fill="none" stroke={onHero} strokeOpacity={0.35} strokeWidth={1.5} strokeLinejoin="round">
        <Path d={PITCH} fill={onHero} fillOpacity={0.08} />
        <Path d={MARKINGS} />
        <Ellipse cx={180} cy={142} rx={42} ry={14} />
      </G>
      <Ellipse cx={180} cy={142} rx={24} ry={6} fill={heroInset} />
      <Path d={SHIELD} fill={onHero} />
      <G fill="none" stroke={heroTop} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SHIELD_TRIM} strokeOpacity={0.35} strokeWidth={2} />
        <Path d="m159 77 15 15 28-30" strokeWidth={11} />
      </G>
      {PLAYERS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${y / 170})`} fill={onHeroSoft}>
          <Ellipse rx={10} ry={3} fill={heroInset} />
          <Path d="M-7 0V-5a7 7 0 0 1 14 0V0Z" />
          <Circle cy={-18} r={4.5} />
        </G>
      ))}
    </Svg>
  );
}

/** Takes the height that the form leaves. Its foot runs on under the form's rounded corners. */
export function BrandHero() {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: top }]}>
      <Turf />
      <View style={styles.brand}>
        <View aria-hidden style={styles.scene}>
          <View style={StyleSheet.absoluteFill}>
            <PitchScene />
          </View>
        </View>
        <Text role="heading" variant="score" tone="onHero" centered style={styles.name}>
          Turnout
        </Text>
        <Text variant="button" tone="onHeroSoft" centered style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, paddingBottom: RADIUS.sheet },
  brand: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SPACE.lg },
  scene: { flex: 1, maxHeight: 240, marginVertical: SPACE.md },
  name: { fontFamily: FONTS.displayItalic, textTransform: 'uppercase', letterSpacing: 1 },
  tagline: { marginBottom: SPACE.lg },
});
