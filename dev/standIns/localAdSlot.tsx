import type { AdSlot } from '@domain/adSlot';
import { Chip } from '@ui/shared/components/Chip';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { themedStyles } from '@ui/shared/theme/theme';
import { SPACE } from '@ui/shared/theme/tokens';

function Banner() {
  return (
    <Stack row grow gap="md" justify="center" style={useStyles().banner}>
      <Chip label="Ad" />
      <Text variant="meta" tone="secondary" maxFontSizeMultiplier={1}>
        A sponsor’s banner goes here
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    paddingHorizontal: SPACE.md,
    backgroundColor: palette.inset,
  },
}));

/** A placeholder as high as a standard phone banner. */
export const localAdSlot: AdSlot = { height: 50, Banner };
