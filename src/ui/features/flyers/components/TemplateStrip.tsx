import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { TEMPLATES } from '@ui/shared/flyers/catalogue';
import { Flyer, type FlyerDesign } from '@ui/shared/flyers/Flyer';
import type { FlyerTemplate } from '@ui/shared/flyers/template';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE } from '@ui/shared/theme/tokens';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

const THUMBNAIL = 68;
const RING = 2;
const STEP = THUMBNAIL + 4 * RING + SPACE.xs;

type TemplateStripProps = {
  design: FlyerDesign;
  isLocked(template: FlyerTemplate): boolean;
  onChoose(template: FlyerTemplate): void;
};

export function TemplateStrip({ design, isLocked, onChoose }: TemplateStripProps) {
  const { t } = useTranslation('flyers');
  const styles = useStyles();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const templates = TEMPLATES.filter(({ type }) => type === design.template.type);
  const revealChosen = () =>
    strip.current?.scrollTo({
      x: Math.max(0, templates.indexOf(design.template) - 2) * STEP,
      animated: false,
    });
  return (
    <ScrollView
      key={design.template.type}
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealChosen}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={t('studio.templates')} style={styles.row}>
        {templates.map(template => {
          const name = t(`template.${template.id}`);
          const isChosen = template === design.template;
          return (
            <Touchable
              key={template.id}
              role="radio"
              aria-checked={isChosen}
              aria-label={isLocked(template) ? t('studio.locked', { template: name }) : name}
              onPress={() => onChoose(template)}
              style={styles.choice}
            >
              <View style={[styles.ring, isChosen && styles.chosen]}>
                <View style={styles.thumbnail}>
                  <Flyer
                    template={template}
                    content={design.content}
                    size="post"
                    width={THUMBNAIL}
                  />
                </View>
                {isLocked(template) && (
                  <View style={styles.lock}>
                    <Icon name="lock" size={14} tone="onAccent" />
                  </View>
                )}
              </View>
              <Text variant="badge" tone={isChosen ? 'accent' : 'secondary'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  choice: { alignItems: 'center', gap: RING },
  ring: {
    padding: RING,
    borderWidth: RING,
    borderRadius: RADIUS.control,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent },
  thumbnail: { overflow: 'hidden', borderRadius: RADIUS.control - 2 * RING },
  lock: {
    position: 'absolute',
    right: -RING,
    bottom: -RING,
    padding: SPACE.xs,
    borderWidth: RING,
    borderRadius: RADIUS.pill,
    borderColor: palette.page,
    backgroundColor: palette.warning,
  },
}));
