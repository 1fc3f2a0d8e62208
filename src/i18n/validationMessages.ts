import type { TFunction } from 'i18next';
import type { z } from 'zod';

function getMinimumMessage(origin: string, minimum: number, t: TFunction): string {
  if (origin === 'string') {
    return minimum <= 1 ? t('validation.required') : t('validation.minLength', { minimum });
  }
  return origin === 'array'
    ? t('validation.minItems', { minimum })
    : t('validation.minValue', { minimum });
}

function getMaximumMessage(origin: string, maximum: number, t: TFunction): string {
  if (origin === 'string') {
    return t('validation.maxLength', { maximum });
  }
  return origin === 'array'
    ? t('validation.maxItems', { maximum })
    : t('validation.maxValue', { maximum });
}

/** Returns the text that a form shows under a field for a zod issue. */
export function getValidationMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return getMinimumMessage(issue.origin, Number(issue.minimum), t);
    case 'too_big':
      return getMaximumMessage(issue.origin, Number(issue.maximum), t);
    case 'invalid_type':
      return issue.expected === 'int' ? t('validation.integer') : t('validation.invalid');
    case 'invalid_format':
      if (issue.format === 'email') {
        return t('validation.email');
      }
      return issue.format === 'url' ? t('validation.url') : t('validation.invalid');
    default:
      return t('validation.invalid');
  }
}
