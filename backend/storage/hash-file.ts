import { Worker } from 'node:worker_threads';
import type { Answer, Question } from './hashing-thread';

const entry = require.resolve('./hashing-thread');
const execArgv = entry.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [];

function startThread() {
  const worker = new Worker(entry, { execArgv });
  /** Answers come in the order of their questions. */
  const waiting: ((answer: Answer) => void)[] = [];
  worker.on('message', (answer: Answer) => {
    waiting.shift()!(answer);
    if (waiting.length === 0) worker.unref();
  });
  worker.on('error', ({ message }: Error) => {
    ask = undefined;
    for (const tell of waiting.splice(0)) tell({ message });
  });
  return (question: Question) =>
    new Promise<Answer>((resolve) => {
      waiting.push(resolve);
      worker.ref();
      worker.postMessage(question);
    });
}

let ask: ((question: Question) => Promise<Answer>) | undefined;

/** The SHA-256 of a file's first bytes. What an earlier call has hashed is not read again. */
export async function hashFile(path: string, end = Infinity): Promise<string> {
  const answer = await (ask ??= startThread())({ path, end });
  if ('checksum' in answer) return answer.checksum;
  throw Object.assign(new Error(), answer);
}

/** For a file that is about to be written from its start. */
export const forgetHash = (path: string) => void ask?.({ path, end: 0 });
