import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { fromUtf8, joinBytes, type Bytes } from '../../contract/bytes';
import { SatchelError, serverErrorStatus, type ServerErrorCode } from '../../contract/errors';
import { headers } from '../../contract/protocol';

export const silenceMs = 30_000;

export type ReplyHeaders = Record<string, string | undefined>;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Ends the call like `signal`, when whatever made it closes. */
    lifetime?: AbortSignal;
    /** Takes a successful reply's body piece by piece, instead of `data`. */
    onChunk?: (chunk: Bytes, headers: ReplyHeaders) => void | Promise<void>;
    withoutCookies?: boolean;
    /** Some proxies refuse this call alone, so its failure does not show that the server is away. */
    mayBeBlocked?: boolean;
  }
}

export interface TransportEvents {
  answered(serverTime: number): void;
  unreachable(): void;
}

/**
 * Axios's own adapters time a whole call, and cannot stream on phones. This one times silence,
 * and takes a reply that lacks our time header (a captive portal, a proxy's error page) for none.
 */
export function createTransport(
  send: typeof fetch,
  uriOf: (config: InternalAxiosRequestConfig) => string,
  events: TransportEvents,
): AxiosAdapter {
  return async (config) => {
    const signals = [config.signal, config.lifetime];
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelled = () => signals.some((signal) => signal?.aborted);

    function unanswered(cause: unknown): SatchelError {
      if (cancelled()) return new SatchelError('cancelled');
      if (!config.mayBeBlocked) events.unreachable();
      return new SatchelError('unreachable', 'The server did not answer.', { cause });
    }

    async function hear<Result>(start: () => Promise<Result>): Promise<Result> {
      const timer = setTimeout(abort, config.timeout);
      let onAbort = () => {};
      try {
        if (cancelled()) abort();
        return await new Promise<Result>((resolve, reject) => {
          onAbort = () => reject(new Error('Aborted.'));
          if (controller.signal.aborted) return onAbort();
          controller.signal.addEventListener('abort', onAbort);
          start().then(resolve, reject);
        });
      } catch (cause) {
        throw unanswered(cause);
      } finally {
        clearTimeout(timer);
        controller.signal.removeEventListener('abort', onAbort);
      }
    }

    for (const signal of signals) signal?.addEventListener?.('abort', abort);
    try {
      const response = await hear(async () => {
        const reply = await send(uriOf(config), {
          method: config.method?.toUpperCase(),
          headers: config.headers.toJSON(true),
          body: config.data as BodyInit | undefined,
          signal: controller.signal,
          credentials: config.withoutCookies ? 'omit' : 'same-origin',
        });
        if (!reply.headers.has(headers.time)) throw new Error('The reply is not from Satchel.');
        return reply;
      });
      events.answered(Number(response.headers.get(headers.time)));

      const replyHeaders: ReplyHeaders = {};
      response.headers.forEach((value, name) => (replyHeaders[name.toLowerCase()] = value));
      const chunks: Bytes[] = [];
      const take = (response.ok && config.onChunk) || ((chunk: Bytes) => void chunks.push(chunk));
      const reader = response.body?.getReader();
      let received = 0;
      while (reader) {
        const { done, value } = await hear(() => reader.read());
        if (done) break;
        received += value.length;
        await take(value, replyHeaders);
      }

      // Android gives a body that was cut before its first read as a whole one.
      const stated = config.method !== 'head' && !replyHeaders['content-encoding'];
      if (stated && received < Number(replyHeaders['content-length']))
        throw unanswered('Cut short');
      const body = joinBytes(chunks);
      let data: unknown = body;
      try {
        if (!response.ok || config.responseType !== 'arraybuffer') data = parse(body);
      } catch (cause) {
        throw unanswered(cause);
      }
      if (!response.ok) throw refusal(response.status, data);
      return {
        data,
        status: response.status,
        statusText: '',
        headers: replyHeaders,
        config,
      } as AxiosResponse;
    } catch (error) {
      abort();
      throw error;
    } finally {
      for (const signal of signals) signal?.removeEventListener?.('abort', abort);
    }
  };
}

const parse = (body: Bytes): unknown => (body.length > 0 ? JSON.parse(fromUtf8(body)) : null);

// A reply to HEAD has no body to name its code.
const codeByStatus: Record<number, ServerErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  410: 'not_found',
  423: 'repository_busy',
  424: 'repository_refused',
  503: 'repository_unreachable',
};

function refusal(status: number, data: unknown): SatchelError {
  const { code, message } = (data ?? {}) as { code?: ServerErrorCode; message?: string };
  const known = code !== undefined && code in serverErrorStatus;
  return new SatchelError(known ? code : (codeByStatus[status] ?? 'internal'), message);
}
