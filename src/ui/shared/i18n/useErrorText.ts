import { failureOf } from '@data/api/apiClient';
import { isRefusalCode, type RefusalBody } from '@turnout/core/refusal';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/** A code that is newer than this app shows the server's English. */
export function refusalText(
  { code, message, params }: RefusalBody,
  t: TFunction<'errors'>,
): string {
  return isRefusalCode(code) ? t(code, { replace: params }) : message;
}

/** Words any caught error for the user. */
export function useErrorText() {
  const { t } = useTranslation('errors');
  return (error: unknown): string => {
    const failure = failureOf(error);
    return failure ? refusalText(failure, t) : t('failed', { ns: 'common' });
  };
}
