import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/useFormats';
import type { Subject } from './subject';
import { wordContent } from './wordContent';

export function useFlyerContent(subject: Subject) {
  const { t } = useTranslation('flyers');
  const formats = useFormats();
  return useMemo(() => wordContent(subject, formats, t), [subject, formats, t]);
}
