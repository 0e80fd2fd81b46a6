import type { RefusedWrite } from '@data/store/outboxState';
import { selectTeamState } from '@data/store/selectors';
import { formatsFor } from '@turnout/core/wording/formats';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useAction } from '../hooks/useAction';
import { useSession, useUserState } from '../hooks/useSession';
import { joinFacts } from '../i18n/joinFacts';
import { refusalText } from '../i18n/useErrorText';
import { useLocale } from '../i18n/useFormats';
import { SPACE } from '../theme/tokens';
import { typedValues } from './typedValues';

function RefusedNotice({
  refused: { write, reason },
  others,
}: {
  refused: RefusedWrite;
  others: number;
}) {
  const { t, i18n } = useTranslation('sync');
  const { outbox } = useSession();
  const reader = useLocale();
  const state = useUserState(all => selectTeamState(all, write.teamId));
  const formats = formatsFor({ ...reader, timeZone: state?.team.timeZone ?? reader.timeZone });
  const lines = [
    refusalText(reason, i18n.getFixedT(null, 'errors')),
    joinFacts(typedValues(write, state, formats, i18n.getFixedT(null, 'terms'))),
    others > 0 && t('others', { count: others }),
  ];
  return (
    <Notice
      tone="danger"
      title={t(`notSaved.${write.kind}`)}
      message={lines.filter(Boolean).join('\n')}
      onDismiss={() => outbox.dismiss(write.key)}
    />
  );
}

function UnreadableNotice() {
  const { t } = useTranslation('sync');
  const discard = useAction(useSession().outbox.discardUnreadable);
  return (
    <Notice tone="danger" title={t('unreadable.title')} message={t('unreadable.message')}>
      <Button kind="secondary" label={t('unreadable.action')} onPress={discard.run} />
    </Notice>
  );
}

/** What became of writes that did not go through, one at a time, until each is dismissed. */
export function OutboxNotices() {
  const [first, ...others] = useUserState(state => state.outbox.refused);
  const isUnreadable = useUserState(state => state.outbox.isUnreadable);
  if (!first && !isUnreadable) return null;
  return (
    <ScrollView style={styles.notices}>
      {first ? <RefusedNotice refused={first} others={others.length} /> : <UnreadableNotice />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 220,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
  },
});
