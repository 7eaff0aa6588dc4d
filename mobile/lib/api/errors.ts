import { errorResponseSchema } from '@marram/core';
import { AxiosError, isAxiosError } from 'axios';
import { i18n } from '../i18n';

/** Serializable, because RTK Query keeps it in the store. */
export interface RequestError {
  kind: 'offline' | 'timeout' | 'server' | 'unauthenticated' | 'refused';
  /** Text for the user. */
  message: string;
  status?: number;
  code?: string;
}

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'message' in error;
}

/** True when the same request can succeed later. */
export function isTransientError({ kind }: RequestError): boolean {
  return kind === 'offline' || kind === 'timeout' || kind === 'server';
}

export function getErrorMessage(error: unknown): string {
  return isRequestError(error) ? error.message : i18n.t('errors.unknown');
}

export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) return { kind: 'server', message: i18n.t('errors.unknown') };
  if (!error.response) {
    const kind = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
    return { kind, message: i18n.t(`errors.${kind}`) };
  }

  const { status } = error.response;
  const body = errorResponseSchema.safeParse(error.response.data).data?.error;
  // A response without our error shape came from a proxy or a captive portal, whatever its status.
  if (!body) return { kind: 'server', status, message: i18n.t('errors.server') };
  if (status >= 500 || status === 429) return { kind: 'server', status, ...body };
  return { kind: body.code === 'unauthenticated' ? 'unauthenticated' : 'refused', status, ...body };
}
