import { createParser } from 'eventsource-parser';
import { fromUtf8 } from '../../contract/bytes';
import type { Compliance, DevicePolicy, DeviceReport, Push } from '../../contract/devices';
import type { Organisation } from '../../contract/model';
import { headers } from '../../contract/protocol';
import type { CodeExchange, Refreshed, RefreshRequest, SignedIn } from '../../contract/sign-in';
import { dataOf, type Send } from './client';

/** Calls that need no session. */
export function publicCalls(send: Send, baseURL: string) {
  return {
    organisation: (code: string) =>
      dataOf(send<Organisation>({ baseURL, url: `/org/${encodeURIComponent(code)}` })),
    exchangeCode: (data: CodeExchange) =>
      dataOf(send<SignedIn>({ baseURL, method: 'post', url: '/auth/token', data })),
    signOut: (deviceToken: string, withoutCookies: boolean) =>
      send({
        baseURL,
        method: 'post',
        url: '/auth/sign-out',
        headers: { [headers.deviceToken]: deviceToken },
        withoutCookies,
      }),
  };
}

/** Calls that work while the container is locked, and the refresh, which does not. */
export function deviceCalls(send: Send, deviceToken: string) {
  const asDevice = { headers: { [headers.deviceToken]: deviceToken } };
  return {
    refresh: (data: RefreshRequest) =>
      dataOf(send<Refreshed>({ method: 'post', url: '/auth/refresh', data })),
    report: (data: DeviceReport) =>
      dataOf(send<Compliance>({ ...asDevice, method: 'post', url: '/devices/report', data })),
    compliance: () => dataOf(send<Compliance>({ ...asDevice, url: '/devices/me/compliance' })),
    policy: () => dataOf(send<DevicePolicy>({ ...asDevice, url: '/devices/me/policy' })),
    ping: () => send({ url: '/health' }),

    /** Settles when the stream ends. `onOpen` marks the point after which no push is missed. */
    async listen(onOpen: () => void, onPush: (push: Push) => void, signal: AbortSignal) {
      const parser = createParser({ onEvent: ({ data }) => onPush(data as Push) });
      let opened = false;
      await send({
        ...asDevice,
        url: '/devices/me/events',
        mayBeBlocked: true,
        signal,
        onChunk(chunk) {
          if (!opened) onOpen();
          opened = true;
          parser.feed(fromUtf8(chunk));
        },
      });
    },
  };
}

export type DeviceCalls = ReturnType<typeof deviceCalls>;
