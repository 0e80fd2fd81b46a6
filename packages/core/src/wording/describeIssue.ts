import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { fields } from './locales/en/fields';

/** Words a zod issue, for the line under a form field and for the server's 422 alike. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction<'fields'>): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('required');
  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'tooShort' : 'tooLow', { limit: issue.minimum });
    case 'too_big':
      if (issue.origin === 'array') return t('tooMany', { limit: issue.maximum });
      return t(issue.origin === 'string' ? 'tooLong' : 'tooHigh', { limit: issue.maximum });
    case 'invalid_type':
      if (issue.expected === 'int') return t('wholeNumber');
      return t(issue.expected === 'number' ? 'number' : 'invalid');
    case 'invalid_value':
      return t('oneOf', { values: issue.values.join(', ') });
    case 'invalid_format':
      if (issue.format === 'datetime') return t('instant');
      return t(issue.format === 'date' ? 'date' : 'invalid');
    case 'custom':
      return t((issue.params?.key ?? 'invalid') as keyof typeof fields, { replace: issue.params });
    default:
      return t('invalid');
  }
}
