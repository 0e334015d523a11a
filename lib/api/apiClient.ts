import { z } from 'zod';

import { DomainError } from '../../domain/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** No answer came from our server. That includes a reply from something else, such as a Wi-Fi login page. */
export class NetworkError extends Error {
  constructor(
    readonly code: 'timeout' | 'unreachable',
    options?: ErrorOptions,
  ) {
    super(`Request failed: ${code}`, options);
  }
}

interface RequestOptions {
  /** An ArrayBuffer is sent as it is, and anything else as JSON. */
  body?: unknown;
  query?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** A successful reply that does not match is treated as not ours. */
  replySchema?: z.ZodType;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Sent as Accept-Language, which sets the language of the server's mail and SMS. */
  getLanguage?(): string;
  /** Sees every error that our server returns, before the caller does. */
  onError?(error: DomainError): void;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  /** Rejects with a DomainError when our server refuses, and with a NetworkError otherwise. */
  async request<Reply>(method: Method, path: string, options: RequestOptions = {}): Promise<Reply> {
    const { response, reply } = await this.fetchJson(method, path, options);
    if (response.ok && options.replySchema?.safeParse(reply).success !== false) return reply as Reply;

    const details = errorReplySchema.safeParse(reply).data?.error;
    if (!details) throw new NetworkError('unreachable');
    const error = new DomainError(response.status, details.code, details.message);
    this.options.onError?.(error);
    throw error;
  }

  buildUrl(path: string, query?: Record<string, string>): string {
    return this.options.baseUrl + path + (query ? `?${new URLSearchParams(query)}` : '');
  }

  buildHeaders(): Record<string, string> {
    const { token, getLanguage } = this.options;
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (getLanguage) headers['Accept-Language'] = getLanguage();
    return headers;
  }

  private async fetchJson(method: Method, path: string, { body, query, signal, timeoutMs }: RequestOptions) {
    const { fetch } = this.options;
    const headers = this.buildHeaders();
    const isBinary = body instanceof ArrayBuffer;
    if (body !== undefined) headers['Content-Type'] = isBinary ? 'application/octet-stream' : 'application/json';
    const timeoutSignal = AbortSignal.timeout(timeoutMs ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(this.buildUrl(path, query), {
        method,
        headers,
        body: isBinary ? body : JSON.stringify(body),
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      const reply: unknown = await response.json();
      return { response, reply };
    } catch (cause) {
      // Expo's fetch rejects with the same error type for a timeout and for a failure.
      throw new NetworkError(timeoutSignal.aborted ? 'timeout' : 'unreachable', { cause });
    }
  }
}
