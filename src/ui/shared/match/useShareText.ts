import type { Sharer } from '@turnout/core/schedule/sharedText';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { useDevice } from '../hooks/useRuntime';
import { useTable, useTeam } from '../hooks/useTeam';
import { useLocale } from '../i18n/useFormats';

/** Gives the function that words `subject` for the open team and opens the share sheet with it. */
export function useShareText<Subject>(
  word: (subject: Subject, sharer: Sharer) => string,
  subject: Subject,
) {
  const { t } = useTranslation(['sharing', 'terms']);
  const { sharing } = useDevice();
  const sharer = { t, team: useTeam(), memberships: useTable('memberships'), reader: useLocale() };
  return useAction(() => sharing.shareText(word(subject, sharer))).run;
}
