import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SatchelError, hasCode } from '../../contract/errors';
import { createTransport, silenceMs, type TransportEvents } from './transport';

declare module 'axios' {
  interface AxiosRequestConfig {
    bearer?: Bearer;
  }
}

export interface Bearer {
  token(): Promise<string>;
  /** Forgets a token that the backend refused, so that `token` fetches another. */
  reject(token: string): void;
}

export type Send = <Data>(config: AxiosRequestConfig) => Promise<AxiosResponse<Data>>;

/** The app's one axios instance. Every failure leaves it as a SatchelError. */
export function createClient(send: typeof fetch, events: TransportEvents): Send {
  const instance = create({
    timeout: silenceMs,
    // The default would send a typed array's whole buffer, not the view.
    transformRequest: (data: unknown, requestHeaders) => {
      if (data === undefined || ArrayBuffer.isView(data)) {
        requestHeaders.setContentType(false, false);
        return data;
      }
      requestHeaders.setContentType('application/json');
      return JSON.stringify(data);
    },
    transformResponse: [],
  });
  const transport = createTransport(send, (config) => instance.getUri(config), events);

  /** A call with little patience gives up on the shared refresh, which goes on for the others. */
  function tokenWithin(bearer: Bearer, ms = silenceMs): Promise<string> {
    if (ms >= silenceMs) return bearer.token();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        events.unreachable();
        reject(new SatchelError('unreachable', 'The server did not answer.'));
      }, ms);
      void bearer
        .token()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  instance.defaults.adapter = async (config) => {
    const { bearer } = config;
    if (!bearer) return transport(config);
    for (let attempt = 1; ; attempt++) {
      const token = await tokenWithin(bearer, config.timeout);
      config.headers.setAuthorization(`Bearer ${token}`);
      try {
        return await transport(config);
      } catch (error) {
        if (!hasCode(error, 'unauthenticated', 'session_ended') || attempt === 2) throw error;
        bearer.reject(token);
      }
    }
  };
  instance.interceptors.response.use(undefined, (error: unknown) => {
    throw isCancel(error) ? new SatchelError('cancelled') : error;
  });

  return (config) => instance.request(config);
}

/** Calls through `send` that all carry `shared`, and whose failures `onFailure` sees first. */
export function scoped(
  send: Send,
  shared: AxiosRequestConfig,
  onFailure: (error: unknown) => void,
): Send {
  return <Data>(config: AxiosRequestConfig) =>
    send<Data>({ ...shared, ...config }).catch((error: unknown) => {
      onFailure(error);
      throw error;
    });
}

export const dataOf = <Data>(reply: Promise<AxiosResponse<Data>>) => reply.then(({ data }) => data);
