import type { FileItem } from '../../../contract/model';

const speedWindowMs = 5000;

export type Meter = ReturnType<typeof createMeter>;

/** Progress and speed of one spell of downloading. */
export function createMeter(elapsed: () => number, onChange: () => void) {
  const active = new Map<string, { fraction: number; sizeBytes: number }>();
  let finishedBytes = 0;
  let receivedBytes = 0;
  let samples: { at: number; bytes: number }[] = [];

  return {
    fractionOf: (id: string) => active.get(id)?.fraction,
    advance({ id, sizeBytes }: FileItem, fraction: number) {
      active.set(id, { fraction, sizeBytes });
      onChange();
    },
    received(count: number) {
      const at = elapsed();
      if (at - (samples.at(-1)?.at ?? -Infinity) >= 250) {
        samples = [
          ...samples.filter((sample) => at - sample.at < speedWindowMs),
          { at, bytes: receivedBytes },
        ];
      }
      receivedBytes += count;
    },
    end({ id, sizeBytes }: FileItem, finished: boolean) {
      active.delete(id);
      if (finished) finishedBytes += sizeBytes;
      onChange();
    },
    reset() {
      finishedBytes = 0;
      samples = [];
    },

    /** `waitingBytes` is the size of every file not yet finished. */
    read(waitingBytes: number) {
      const bytesTotal = finishedBytes + waitingBytes;
      const underWay = [...active.values()].reduce(
        (sum, { fraction, sizeBytes }) => sum + fraction * sizeBytes,
        0,
      );
      const bytesDone = Math.min(bytesTotal, Math.round(finishedBytes + underWay));
      const [first] = samples;
      const seconds = first && active.size > 0 ? (elapsed() - first.at) / 1000 : 0;
      const bytesPerSecond = first && seconds > 0 ? (receivedBytes - first.bytes) / seconds : 0;
      return {
        bytesDone,
        bytesTotal,
        bytesPerSecond,
        secondsLeft:
          bytesPerSecond > 0 ? Math.ceil((bytesTotal - bytesDone) / bytesPerSecond) : null,
      };
    },
  };
}
