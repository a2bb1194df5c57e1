import { AxiosError, type AxiosResponse, isAxiosError } from 'axios';

import type { ApiError } from '@/api';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Returns the error that axios would throw for a response that arrived by another transport. */
export function createResponseError(status: number, body: string | ApiError): AxiosError {
  const response = { status, data: body } as AxiosResponse;
  return new AxiosError(
    `Request failed with status ${status}.`,
    undefined,
    undefined,
    null,
    response,
  );
}

/** Returns the API's error code, "network_error" if no response arrived, or "unknown". */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return 'unknown';
  if (!error.response) return 'network_error';
  return parseErrorBody(error.response.data)?.code ?? 'server_error';
}

/** Returns whether the same request can succeed later: no response, 408, 429 or 5xx. */
export function isRetryableError(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status === undefined || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

function parseErrorBody(body: string | Partial<ApiError>): Partial<ApiError> | null {
  if (typeof body !== 'string') return body;
  try {
    return JSON.parse(body);
  } catch {
    // A proxy's error page is not JSON.
    return null;
  }
}
