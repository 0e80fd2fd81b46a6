import type { Match } from '@turnout/core/model/match';
import { matchText } from '@turnout/core/schedule/sharedText';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useShareText } from '../hooks/useShareText';
import { useSharer } from './useSharer';

export function ShareMatchButton({ match }: { match: Match }) {
  const { t } = useTranslation('common');
  const sharer = useSharer();
  const share = useShareText(() => matchText(match, sharer));
  return (
    <Button grow kind="secondary" icon="share-variant-outline" label={t('share')} onPress={share} />
  );
}
