import { CANVASES, type Size } from '@ui/shared/flyers/canvas';
import { Flyer, type FlyerDesign } from '@ui/shared/flyers/Flyer';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const BORDER = 1;

/** The flyer, as large as the room that the controls leave. */
export function LivePreview({ design }: { design: FlyerDesign }) {
  const { t } = useTranslation('flyers');
  const styles = useStyles();
  const [room, setRoom] = useState<Size>();
  const { width, height } = CANVASES[design.size];
  const template = t(`template.${design.template.id}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('studio.preview', { template, opponent: design.content.opponent })}
      onLayout={event => setRoom(event.nativeEvent.layout)}
      style={styles.room}
    >
      {!!room?.width && (
        <View style={styles.frame}>
          <Flyer
            {...design}
            width={Math.min(room.width, (room.height * width) / height) - 2 * BORDER}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  room: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: BORDER,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
  },
}));
