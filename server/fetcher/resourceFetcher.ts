import type { AgentOptions } from 'node:http';
import type { Readable } from 'node:stream';

import type { AxiosStatic } from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';

import { DomainError } from '../../domain/errors';
import { loadPackage } from '../loadPackage';

export const MAX_RESOURCE_BYTES = 5 * 1024 * 1024;
const FETCH_TIMEOUT_MS = 10_000;
const MAX_REDIRECT_COUNT = 5;
const USER_AGENT = 'Mozilla/5.0 (compatible; Mudroom/1.0)';

export interface FetchOptions {
  /** The Accept header. */
  accept?: string;
  /** A reply that declares a Content-Type which does not match is refused before its body is read. */
  contentTypePattern?: RegExp;
  /** Shortens the deadline, which covers every redirect and the whole body. */
  timeoutMs?: number;
}

export interface FetchedResource {
  /** Decompressed. */
  body: Buffer;
  /** The whole header, charset included. Empty when the reply has none. */
  contentType: string;
  /** The URL after redirects. */
  url: string;
}

/** Every failure is a 422 DomainError whose code starts with `fetch_` and names the cause. */
export type ResourceFetcher = (url: string, options?: FetchOptions) => Promise<FetchedResource>;

async function readBody(stream: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESOURCE_BYTES) {
      throw new DomainError(422, 'fetch_too_large', `The reply is over ${MAX_RESOURCE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function toFetchError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') {
    return new DomainError(422, 'fetch_too_many_redirects', `url redirects more than ${MAX_REDIRECT_COUNT} times`);
  }
  // The errors of request-filtering-agent have no code.
  if (message.includes('is not allowed')) {
    return new DomainError(422, 'fetch_private_address', 'url leads to an address that is not public');
  }
  return new DomainError(422, 'fetch_unreachable', `The request to url failed with ${code ?? 'an unknown error'}`);
}

/**
 * Fetches URLs that users supply. The agents check the resolved address of each connection, so neither a
 * redirect nor a DNS answer can lead to a private one. The release passes no `agentOptions`.
 */
export function createResourceFetcher(agentOptions?: AgentOptions & RequestFilteringAgentOptions): ResourceFetcher {
  const httpAgent = new RequestFilteringHttpAgent(agentOptions);
  const httpsAgent = new RequestFilteringHttpsAgent(agentOptions);

  return async (url, { accept = '*/*', contentTypePattern, timeoutMs = FETCH_TIMEOUT_MS } = {}) => {
    if (!URL.canParse(url) || !['http:', 'https:'].includes(new URL(url).protocol)) {
      throw new DomainError(422, 'fetch_invalid_url', 'url must be an http:// or https:// URL');
    }
    const axios = loadPackage<AxiosStatic>('axios');
    const deadlineMs = Math.min(timeoutMs, FETCH_TIMEOUT_MS);
    const signal = AbortSignal.timeout(deadlineMs);
    let finalUrl = new URL(url).href;
    let bodyStream: Readable | undefined;
    try {
      const { status, headers, data } = await axios.get<Readable>(finalUrl, {
        adapter: 'http',
        httpAgent,
        httpsAgent,
        // A proxy from the environment would connect on our behalf, past the agents' check.
        proxy: false,
        signal,
        headers: { Accept: accept, 'User-Agent': USER_AGENT },
        maxRedirects: MAX_REDIRECT_COUNT,
        beforeRedirect: ({ href }) => void (finalUrl = href),
        responseType: 'stream',
        validateStatus: null,
      });
      bodyStream = data;
      if (status !== 200) throw new DomainError(422, 'fetch_bad_status', `url answered with HTTP status ${status}`);
      const contentType = String(headers['content-type'] ?? '');
      if (contentType && contentTypePattern?.test(contentType) === false) {
        throw new DomainError(422, 'fetch_wrong_type', `The reply's Content-Type must match ${contentTypePattern}`);
      }
      return { body: await readBody(data), contentType, url: finalUrl };
    } catch (error) {
      if (signal.aborted) throw new DomainError(422, 'fetch_timeout', `url did not answer within ${deadlineMs} ms`);
      throw toFetchError(error);
    } finally {
      bodyStream?.destroy();
    }
  };
}
