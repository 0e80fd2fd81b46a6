import { Image } from 'react-native';

import { colorForName } from '../theme/colors';
import { usePalette } from '../theme/theme';
import { Shield } from './Shield';
import { usePicture } from './usePicture';

/** Our team, or an opponent, of whom only the name is known. */
export type Side = { name: string; color?: string; crestUrl?: string | null };

/** `isOnHero` turns the shield white, where its colour could vanish into the green. */
type CrestProps = { side: Side; size?: number; isOnHero?: boolean };

export function Crest({ side, size = 44, isOnHero }: CrestProps) {
  const { onHero, heroBottom } = usePalette();
  const uri = usePicture(side.crestUrl);
  if (uri)
    return (
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="contain"
        style={{ width: size, height: size }}
      />
    );
  if (isOnHero) return <Shield name={side.name} color={onHero} ink={heroBottom} size={size} />;
  return <Shield name={side.name} color={side.color ?? colorForName(side.name)} size={size} />;
}
