import { foreignCity } from '@turnout/core/schedule/teamTime';
import { useTranslation } from 'react-i18next';

import { useTeam } from '../hooks/useTeam';
import { useLocale } from '../i18n/useFormats';
import type { Tone } from '../theme/tokens';
import { IconLine } from './IconLine';

/** Says whose time is shown, on a phone whose own clock differs at the instant `at`. */
export function TeamTimeNote({ at, tone }: { at: string; tone?: Tone }) {
  const { t } = useTranslation('matches');
  const city = foreignCity(at, useTeam().timeZone, useLocale().timeZone);
  return city ? <IconLine icon="earth" tone={tone} text={t('teamTime', { city })} /> : null;
}
