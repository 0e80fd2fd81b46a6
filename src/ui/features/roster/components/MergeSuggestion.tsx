import type { Membership } from '@turnout/core/model/membership';
import { namesakesIn, type Namesakes } from '@turnout/core/model/namesakes';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Stack } from '@ui/shared/components/Stack';
import { useMemory } from '@ui/shared/hooks/useSession';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMerge } from '../hooks/useMerge';

declare module '@data/store/memory' {
  interface Memory {
    /** Pairs with like names that the user has said are two people. */
    distinctNamesakes?: string[];
  }
}

const keyOf = ({ typed, joined }: Namesakes) => `${typed.id} ${joined.id}`;

/** One at a time: after a pasted list, most of the team can be on the roster twice. */
export function MergeSuggestion({ roster }: { roster: Membership[] }) {
  const { t } = useTranslation('roster');
  const [distinct = [], setDistinct] = useMemory('distinctNamesakes');
  const merge = useMerge();
  const pairs = useMemo(() => namesakesIn(roster), [roster]);
  const pair = pairs.find(each => !distinct.includes(keyOf(each)));
  if (!pair) return null;
  return (
    <Notice
      icon="call-merge"
      title={t('merge.suggestion.title', { joined: pair.joined.playerName })}
      message={t('merge.suggestion.message', { typed: pair.typed.playerName })}
    >
      <Stack row wrap gap="sm">
        <Button
          grow
          label={t('merge.action')}
          isBusy={merge.isRunning}
          onPress={() => merge.run(pair.typed, pair.joined)}
        />
        <Button
          grow
          kind="secondary"
          label={t('merge.suggestion.dismiss')}
          onPress={() => setDistinct([...distinct, keyOf(pair)])}
        />
      </Stack>
    </Notice>
  );
}
