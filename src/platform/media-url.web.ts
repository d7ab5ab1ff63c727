import { SatchelError } from '../../contract/errors';
import { bytesPerMb } from '../../contract/protocol';
import { notFound, replyToRange } from './media-url-range';
import {
  claimRequest,
  mediaPath,
  type MediaListener,
  type MediaSource,
  type RangeAnswer,
  type RangeQuestion,
  type ServeMedia,
} from './media-url-types';

const workerWaitMs = 30_000;
const served = new Map<string, { source: MediaSource; listener: MediaListener }>();

export const serveMedia: ServeMedia = (source, listener) => {
  const token = crypto.randomUUID();
  served.set(token, { source, listener });
  takenByWorker().then(
    () => served.has(token) && listener.onUrl(mediaPath + token),
    (error: unknown) => served.has(token) && listener.onError(error),
  );
  return () => void served.delete(token);
};

/** A first visit and a hard reload both leave the page outside its worker until it is claimed. */
function takenByWorker(): Promise<void> {
  return new Promise((resolve, reject) => {
    const refuse = () => reject(new SatchelError('player_unavailable', 'No service worker runs.'));
    if (!('serviceWorker' in navigator)) return refuse();
    const workers = navigator.serviceWorker;
    workers.addEventListener('message', onQuestion);
    workers.startMessages();
    if (workers.controller) return resolve();
    workers.addEventListener('controllerchange', () => resolve(), { once: true });
    void workers.ready.then(({ active }) => active?.postMessage(claimRequest));
    // On a slow link the first install may take long, and is worth waiting for.
    const giveUpUnlessInstalling = async () => {
      if ((await workers.getRegistration())?.installing) watch();
      else refuse();
    };
    const watch = () => setTimeout(() => giveUpUnlessInstalling().catch(refuse), workerWaitMs);
    watch();
  });
}

async function onQuestion({ data, ports: [port] }: MessageEvent<RangeQuestion | null>) {
  if (!port || !data?.mediaToken) return;
  const answer = await answerTo(data);
  port.postMessage(answer, answer?.body ? [answer.body] : []);
}

async function answerTo({ mediaToken, range }: RangeQuestion): Promise<RangeAnswer | null> {
  const opening = served.get(mediaToken);
  if (!opening) return { ...notFound, body: null };
  const { pieceEnd = (offset) => offset + bytesPerMb } = opening.source;
  const { start, end, ...reply } = replyToRange(opening.source, range, pieceEnd);
  try {
    // Each read has a buffer of its own, so it can be handed over.
    return { ...reply, body: (await opening.source.read(start, end - start)).buffer };
  } catch (error) {
    if (served.has(mediaToken)) opening.listener.onError(error);
    return null;
  }
}
