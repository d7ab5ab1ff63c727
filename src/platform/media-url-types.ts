import type { ByteSource, Unsubscribe } from '../container/ports';

export interface MediaSource extends ByteSource {
  mimeType: string;
}

export interface MediaListener {
  /** Null while a phone is in the background. It gets a new address on its return. */
  onUrl(url: string | null): void;
  /** A read failed, which the player sees only as a broken connection, or there is no address. */
  onError(error: unknown): void;
}

/** Gives a player an address for bytes that exist in the clear only in memory. */
export type ServeMedia = (source: MediaSource, listener: MediaListener) => Unsubscribe;

/** The page and its service worker. The worker keeps no state, so it may be stopped at any time. */
export const mediaPath = '/app/media/';
export const claimRequest = 'media-claim';

export interface RangeQuestion {
  mediaToken: string;
  range: string | null;
}

export interface RangeAnswer {
  status: number;
  headers: Record<string, string>;
  body: ArrayBuffer | null;
}
