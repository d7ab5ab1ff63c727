import type { Bytes } from '../container/ports';
import type { Answer, Job } from './hashing-worker';

type Asker = (answer: Answer) => void;

const notLoaded = { error: 'The hashing worker could not be loaded.' };
const unanswered = new Set<Asker>();
let worker: Worker | null = null;

function startWorker(): Worker {
  // Metro recognises this exact form, and makes the worker a bundle of its own.
  const started = new Worker(new URL('./hashing-worker', window.location.href));
  started.onerror = () => {
    worker = null;
    unanswered.forEach((asker) => asker(notLoaded));
  };
  return started;
}

/** Gives a function that hands bytes over to the worker for good. Answers come in order. */
export function openJob(job: Job) {
  const owner = (worker ??= startWorker());
  const { port1, port2 } = new MessageChannel();
  const waiting: Asker[] = [];
  port1.onmessage = ({ data }: MessageEvent<Answer>) => waiting.shift()?.(data);
  owner.postMessage(job, [port2]);

  return <Result>(bytes: Bytes | null) =>
    new Promise<Result>((resolve, reject) => {
      const asker: Asker = (answer) => {
        unanswered.delete(asker);
        if ('error' in answer) reject(new Error(answer.error));
        else resolve(answer.value as Result);
      };
      if (worker !== owner) return asker(notLoaded);
      unanswered.add(asker);
      waiting.push(asker);
      port1.postMessage(bytes, bytes ? [bytes.buffer] : []);
    });
}
