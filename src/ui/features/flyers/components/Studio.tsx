import { isFinished, type Match } from '@turnout/core/model/match';
import { dateOf } from '@turnout/core/time/zone';
import { Screen } from '@ui/shared/components/Screen';
import { Segments } from '@ui/shared/components/Segments';
import { Stack } from '@ui/shared/components/Stack';
import { SubTabs } from '@ui/shared/components/SubTabs';
import { FLYER_SIZES } from '@ui/shared/flyers/canvas';
import { useFlyerContent } from '@ui/shared/flyers/content/useFlyerContent';
import type { FlyerType } from '@ui/shared/flyers/template';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { SPACE, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useSubject } from '../hooks/useSubject';
import { useTemplateChoice } from '../hooks/useTemplateChoice';
import { ExportBar } from './ExportBar';
import { LivePreview } from './LivePreview';
import { StarPicker } from './StarPicker';
import { TemplateStrip } from './TemplateStrip';

export function Studio({ match, openedOn }: { match: Match; openedOn?: FlyerType }) {
  const { t } = useTranslation('flyers');
  const { template, size, ...choice } = useTemplateChoice(isFinished(match), openedOn);
  const { subject, feature } = useSubject(match);
  const design = { template, size, content: useFlyerContent(subject) };
  const fileName = `${template.type}-${dateOf(match.startsAt, useTeam().timeZone)}-${size}.png`;
  return (
    <Screen
      title={t('studio.title')}
      hasOwnScroll
      footer={<ExportBar design={design} fileName={fileName} />}
    >
      <ScrollView style={styles.toEdges} contentContainerStyle={styles.content}>
        <SubTabs
          label={t('studio.type')}
          options={choice.types.map(value => ({ value, label: t(`type.${value}`) }))}
          value={template.type}
          onChange={choice.chooseType}
        />
        <LivePreview design={design} />
        <Stack row wrap gap="sm">
          <Stack style={styles.sizes}>
            <Segments
              label={t('studio.size')}
              options={FLYER_SIZES.map(value => ({ value, label: t(`size.${value}`) }))}
              value={size}
              onChange={choice.setSize}
            />
          </Stack>
          {template.isStar && (
            <StarPicker
              candidates={subject.candidates}
              featured={subject.featured}
              onChange={feature}
            />
          )}
        </Stack>
        <TemplateStrip design={design} isLocked={choice.isLocked} onChoose={choice.choose} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  sizes: { flexGrow: 1, minWidth: 2.5 * TOUCH_SIZE },
});
