import type { Membership } from '@turnout/core/model/membership';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';

import { colorForName, readableOn } from '../theme/colors';
import { FONTS } from '../theme/tokens';
import { initialsOf } from './initials';
import { usePicture } from './usePicture';

type AvatarProps = { player: Pick<Membership, 'playerName' | 'photoUrl'>; size?: number };

export function Avatar({ player: { playerName, photoUrl }, size = 38 }: AvatarProps) {
  const { language } = useTranslation().i18n;
  const uri = usePicture(photoUrl);
  const disc = { width: size, height: size, borderRadius: size / 2 };
  const backgroundColor = colorForName(playerName);
  return (
    <View aria-hidden style={[styles.centered, disc, { backgroundColor }]}>
      {uri ? (
        <Image source={{ uri }} style={disc} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.36, color: readableOn(backgroundColor) }]}
        >
          {initialsOf(playerName, 2, language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: FONTS.bold },
});
