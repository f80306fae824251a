import type { ErrorAnswer, ErrorCode } from '@pennyfrost/domain/api';
import { isAxiosError } from 'axios';

import { t } from '../translations';

export interface ApiError {
  /** The HTTP status, or null when no answer came. */
  status: number | null;
  code: ErrorCode | 'unreachable' | 'unexpected';
  /** Fit to show as it is. */
  message: string;
  fields: Record<string, string>;
}

const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'code' in error && 'fields' in error;

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  const unexpected: ApiError = {
    status: null,
    code: 'unexpected',
    message: t('errors.unexpected'),
    fields: {},
  };
  if (!isAxiosError<Partial<ErrorAnswer> | null>(error)) return unexpected;
  if (!error.response)
    return { ...unexpected, code: 'unreachable', message: t('errors.unreachable') };

  const { status, data } = error.response;
  return {
    status,
    code: data?.error ?? unexpected.code,
    message: data?.message ?? unexpected.message,
    fields: data?.fields ?? {},
  };
}
