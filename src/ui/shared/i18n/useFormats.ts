import type { Region } from '@domain/device';
import { formatsFor } from '@turnout/core/wording/formats';
import type { Language } from '@turnout/core/wording/languages';
import { createContext, useMemo } from 'react';

import { useProvided } from '../hooks/useProvided';
import { useTeamState } from '../hooks/useTeam';

/** `locale` is the app's language with the phone's country, as in `en-GB`. */
export type Locale = Region & { language: Language; locale: string };

export const LocaleContext = createContext<Locale | null>(null);

export const useLocale = () => useProvided(LocaleContext);

/** Dates and money in the user's language and the open team's time zone. */
export function useFormats() {
  const { locale, hour12 } = useLocale();
  const timeZone = useTeamState(state => state.team.timeZone);
  return useMemo(() => formatsFor({ locale, hour12, timeZone }), [locale, hour12, timeZone]);
}
