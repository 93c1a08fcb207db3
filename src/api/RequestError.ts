import { isAxiosError } from 'axios';

import { API_VERSION, API_VERSION_HEADER } from './apiVersion';
import type { ErrorCode } from './generated';
import { zErrorReply } from './generated/zod.gen';

/** Failures that the app detects itself, in addition to the server's `ErrorCode`. */
type ClientErrorCode = 'no_connection' | 'session_ended' | 'unexpected_response';

export type RequestErrorCode = ErrorCode | ClientErrorCode;

interface RequestErrorOptions extends ErrorOptions {
  status?: number;
  details?: Record<string, string[]>;
  isServerOlder?: boolean;
  retryAfterSeconds?: number;
}

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** The HTTP status, or undefined if no response arrived. */
  readonly status?: number;
  /** The server's messages by field path. They are technical English, not text for users. */
  readonly details: Record<string, string[]>;
  /** True if the response came from a server whose API version is below the app's. */
  readonly isServerOlder: boolean;
  /** From the response's `Retry-After` header. */
  readonly retryAfterSeconds?: number;

  constructor(
    code: RequestErrorCode,
    {
      status,
      details = {},
      isServerOlder = false,
      retryAfterSeconds,
      cause,
    }: RequestErrorOptions = {},
  ) {
    super(`Request failed with code ${code}`, { cause });
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.isServerOlder = isServerOlder;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True if the server certainly did not apply the request, so repeating it cannot help. */
  get isRejection(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export function toRequestError(cause: unknown): RequestError {
  if (cause instanceof RequestError) return cause;
  if (!isAxiosError(cause)) return new RequestError('unexpected_response', { cause });
  if (!cause.response) return new RequestError('no_connection', { cause });

  const { status, data, headers } = cause.response;
  const body = zErrorReply.safeParse(data).data;
  return new RequestError(body?.code ?? 'unexpected_response', {
    status,
    details: body?.details,
    // Release 1.0.0 has API version 1, and sends no header.
    isServerOlder: Number(headers[API_VERSION_HEADER] ?? 1) < API_VERSION,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
    cause,
  });
}
