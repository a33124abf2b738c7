import { apiErrorSchema } from '@pickleball/core/common/apiError';
import i18next, { t, type ParseKeys } from 'i18next';
import type { Catalogue } from '@/locales/types';
import { showError } from './toast';

/** A failure on the device, in the shape of a request's. */
export function localFailure(code: string): { status: 'CUSTOM_ERROR'; error: string } {
  return { status: 'CUSTOM_ERROR', error: code };
}

/** The server's code for a refusal, or `offline`, `timeout`, `account_changed`, `unavailable` or `internal`. */
export function errorCode(failure: unknown): string {
  const { status, data, error } = (failure ?? {}) as { status?: unknown; data?: unknown; error?: unknown };
  if (status === 'FETCH_ERROR') return 'offline';
  if (status === 'TIMEOUT_ERROR') return 'timeout';
  if (status === 'CUSTOM_ERROR') return String(error);
  // An answer in another shape came from a proxy or a captive portal.
  return apiErrorSchema.safeParse(data).data?.code ?? (status === undefined ? 'internal' : 'unavailable');
}

/** Such a request may still have been carried out. */
export function isUnanswered(failure: unknown): boolean {
  return ['offline', 'timeout', 'unavailable'].includes(errorCode(failure));
}

/** Words a failed request. A feature adds or overrides a code with an `error_<code>` string in its catalogue. */
export function errorMessage(failure: unknown, feature: keyof Catalogue = 'account'): string {
  const code = errorCode(failure);
  const key = [`${feature}.error_${code}`, `account.error_${code}`].find((known) => i18next.exists(known));
  return t((key ?? 'account.error_internal') as ParseKeys);
}

/** A toast, except where sign-in opens or the account has gone from the device, which say enough. */
export function showRequestError(failure: unknown, feature?: keyof Catalogue): void {
  if (!['unauthorized', 'account_changed', 'account_deleted'].includes(errorCode(failure)))
    showError(errorMessage(failure, feature));
}
