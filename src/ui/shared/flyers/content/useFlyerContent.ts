import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/useFormats';
import type { Subject } from './subject';
import { wordContent } from './wordContent';

export function useFlyerContent(subject: Subject) {
  const { i18n } = useTranslation();
  const formats = useFormats();
  return useMemo(() => wordContent(subject, formats, i18n), [subject, formats, i18n]);
}
