import type { Membership } from '@turnout/core/model/membership';
import { Icon } from '@ui/shared/components/Icon';
import { Stack } from '@ui/shared/components/Stack';
import { PictureField } from '@ui/shared/forms/PictureField';
import type { PictureUpload } from '@ui/shared/forms/usePictureUpload';
import { Avatar } from '@ui/shared/team/Avatar';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';

const SIZE = 80;

type PhotoFieldProps = {
  player: Pick<Membership, 'playerName' | 'photoUrl'>;
  upload: PictureUpload;
};

export function PhotoField({ player, upload }: PhotoFieldProps) {
  const { t } = useTranslation('roster');
  const styles = useStyles();
  const hasPicture = player.photoUrl !== null;
  return (
    <PictureField labels={t('editor.photo', { returnObjects: true })} {...{ hasPicture, upload }}>
      {hasPicture || player.playerName.trim() ? (
        <Avatar player={player} size={SIZE} />
      ) : (
        <Stack align="center" justify="center" style={styles.nameless}>
          <Icon name="account-outline" size={SIZE / 2} tone="secondary" />
        </Stack>
      )}
    </PictureField>
  );
}

const useStyles = themedStyles(palette => ({
  nameless: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
}));
