import type { Refusal } from '@turnout/core/refusal';

import { translator } from '../translator';
import { messagePage } from './sendPage';

export function errorPage(locale: string, { code, params }: Refusal) {
  const t = translator.getFixedT(locale, ['errorPage', 'answerPage', 'errors']);
  if (code === 'not_found') return messagePage(locale, t('answerPage:goneTitle'), t('notFound'));
  const isUnreadable = code === 'invalid_input' || code === 'bad_request';
  const message = isUnreadable ? t('badRequest') : t(`errors:${code}`, { replace: params });
  return messagePage(locale, t('title'), message);
}
