import { Icon, type IconName } from '../components/Icon';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import type { Tone } from '../theme/tokens';

type IconLineProps = { icon: IconName; text: string; tone?: Tone; isStrong?: boolean };

export function IconLine({ icon, text, tone = 'secondary', isStrong }: IconLineProps) {
  return (
    <Stack row gap="sm">
      <Icon name={icon} size={18} tone={tone} />
      <Stack grow>
        <Text variant={isStrong ? 'button' : 'meta'} tone={tone}>
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}
