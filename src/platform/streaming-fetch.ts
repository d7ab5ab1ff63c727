import { type FetchRequestInit, fetch as nativeFetch } from 'expo/fetch';

/** Both phones keep an HTTP cache and a cookie jar on disk, in plaintext. Neither is used. */
export const streamingFetch = ((input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('cache-control', 'no-store');
  return nativeFetch(input as string, {
    ...(init as FetchRequestInit),
    headers,
    credentials: 'omit',
  });
}) satisfies typeof fetch;
