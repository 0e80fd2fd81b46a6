import type { Match } from '@turnout/core/model/match';
import { fixturesText } from '@turnout/core/schedule/sharedText';
import { Button } from '@ui/shared/components/Button';
import { Pill } from '@ui/shared/components/Pill';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { useShareText } from '@ui/shared/hooks/useShareText';
import { useSharer } from '@ui/shared/match/useSharer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FixtureList } from './FixtureList';

const AT_FIRST = 4;
const MORE = 20;

/** Matches in `listedAbove` are not listed again, but are shared with the rest. */
type ComingUpProps = { coming: Match[]; listedAbove: Match[]; now: string };

export function ComingUp({ coming, listedAbove, now }: ComingUpProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const sharer = useSharer();
  const share = useShareText(() => fixturesText(coming, sharer));
  const [shown, setShown] = useState(AT_FIRST);
  const others = coming.filter(match => !listedAbove.includes(match));
  return (
    <Section
      title={t('comingUp')}
      action={<Pill icon="share-variant-outline" label={t('common:share')} onPress={share} />}
    >
      {others.length > 0 ? (
        <FixtureList matches={others.slice(0, shown)} now={now} />
      ) : (
        <Text tone="secondary">{t('noOthers')}</Text>
      )}
      {others.length > shown && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t('showMore')}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Section>
  );
}
