import type {
  ImportedMatch,
  ImportPreview,
  MatchUpdate,
  SkippedRow,
} from '@turnout/core/imports/preview';
import { GroupCell } from '@ui/shared/components/GroupCell';
import { Icon } from '@ui/shared/components/Icon';
import { LongList } from '@ui/shared/components/LongList';
import { Row } from '@ui/shared/components/Row';
import { Section } from '@ui/shared/components/Section';
import { SPACE } from '@ui/shared/theme/tokens';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Decision, Decisions } from '../plan';
import { FixtureRow } from './FixtureRow';
import { UpdateNote } from './UpdateNote';

export const SECTIONS = ['updates', 'matches', 'skipped', 'unchanged'] as const;

type Entry = ImportedMatch | MatchUpdate | SkippedRow;
type Item = (typeof SECTIONS)[number] | { entry: Entry; isFirst: boolean; isLast: boolean };

function itemsOf(preview: ImportPreview): Item[] {
  return SECTIONS.flatMap(section => {
    const entries: Entry[] = preview[section];
    const rows = entries.map((entry, index) => ({
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return rows.length > 0 ? [section, ...rows] : [];
  });
}

type PreviewListProps = {
  preview: ImportPreview;
  decisions: Decisions;
  onDecide(match: ImportedMatch, decision: Decision): void;
  /** Stands above the rows. */
  children: ReactElement;
};

export function PreviewList({ preview, decisions, onDecide, children }: PreviewListProps) {
  const { t } = useTranslation('imports');
  const items = useMemo(() => itemsOf(preview), [preview]);

  function renderEntry(entry: Entry) {
    if ('reason' in entry) {
      return (
        <Row
          leading={<Icon name="minus-circle-outline" tone="warning" />}
          title={t(`skipped.${entry.reason}`)}
          value={preview.headers.length > 0 ? t('review.row', { row: entry.row }) : undefined}
          detail={entry.text}
        />
      );
    }
    const [match, update] = 'kind' in entry ? [entry.match, entry] : [entry];
    const decision = decisions.get(match);
    const kept = update && !decision?.isAnotherMatch && { ...update.was, ...update.changes };
    const decide = (next: Decision) => onDecide(match, next);
    return (
      <>
        <FixtureRow match={{ ...match, ...kept }} decision={decision} onDecide={decide} />
        {update && decision && <UpdateNote update={update} decision={decision} onDecide={decide} />}
      </>
    );
  }

  return (
    <LongList
      data={items}
      extraData={decisions}
      getItemType={item => typeof item}
      ListHeaderComponent={children}

      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <Section title={t(`review.section.${item}`)} />
          </View>
        ) : (
          <GroupCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderEntry(item.entry)}
          </GroupCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
