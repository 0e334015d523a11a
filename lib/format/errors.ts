import { t } from 'i18next';
import type { z } from 'zod';

import { DomainError } from '../../domain/errors';
import { NetworkError } from '../api/apiClient';

/** The user's wording for an error code of the API, a rule or the network. */
export function describeErrorCode(code: string): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}

export function describeError(error: unknown): string {
  return describeErrorCode(error instanceof DomainError || error instanceof NetworkError ? error.code : 'unknown');
}

/** The message beside a form field. A refinement names its own with `params: { code }`. */
export function describeFieldIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_small' && issue.origin === 'string') return t('errors.required');
  if (issue.code === 'too_big' && issue.origin === 'string')
    return t('errors.too_long', { count: Number(issue.maximum) });
  if (issue.code === 'custom' && issue.params?.code) return describeErrorCode(String(issue.params.code));
  return t('errors.invalid_input');
}

/** False when the server refused the request itself, so that sending it again would fail again. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof DomainError) || error.status === 429 || error.status >= 500;
}
