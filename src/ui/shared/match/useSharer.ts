import type { Sharer } from '@turnout/core/schedule/sharedText';
import { useTranslation } from 'react-i18next';

import { useTable, useTeam } from '../hooks/useTeam';
import { useLocale } from '../i18n/useFormats';

/** What it takes to word the open team's matches for a chat. */
export function useSharer(): Sharer {
  const { t } = useTranslation(['sharing', 'terms']);
  return { t, team: useTeam(), memberships: useTable('memberships'), reader: useLocale() };
}
