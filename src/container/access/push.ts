import type { Push } from '../../../contract/devices';
import type { DeviceCalls } from '../../api/access-calls';
import { ignoreFailure } from '../tasks';

const firstRetryMs = 500;
const longestRetryMs = 15_000;

/** Keeps the event stream open. Its retries are also how the app notices that the server is back. */
export function keepListening(
  calls: Pick<DeviceCalls, 'listen' | 'ping'>,
  onPush: (push: Push) => void,
  lifetime: AbortSignal,
) {
  let retryMs = firstRetryMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stream = new AbortController();
  let isOpen = false;

  function opened() {
    isOpen = true;
    retryMs = firstRetryMs;
    // Whatever was pushed while the stream was down is lost, so ask about everything.
    onPush('compliance');
    onPush('changes');
  }

  function hangUp() {
    isOpen = false;
    clearTimeout(timer);
    stream.abort();
  }

  function connect() {
    hangUp();
    if (lifetime.aborted) return;
    const { signal } = (stream = new AbortController());
    void calls
      .listen(opened, onPush, signal)
      .catch(ignoreFailure)
      .then(() => {
        if (signal.aborted) return;
        isOpen = false;
        calls.ping().catch(ignoreFailure);
        timer = setTimeout(connect, retryMs * (0.5 + Math.random() / 2));
        retryMs = Math.min(longestRetryMs, retryMs * 2);
      });
  }

  lifetime.addEventListener('abort', hangUp);
  connect();
  return { reconnect: connect, isOpen: () => isOpen };
}
