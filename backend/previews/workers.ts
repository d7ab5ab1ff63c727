import { once } from 'node:events';
import { SatchelError } from '../../contract/errors';
import { confine } from '../programs/confine';
import { Crash, createWarmPool } from './processes/warm-pool';
import type { Answer, JobOf, TaskName } from './worker/main';

const entry = require.resolve('./worker/main');
const loader = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];

/** The long ones go through every page or entry. */
const secondsFor: Record<TaskName, number> = {
  extractEntries: 600,
  pdfText: 300,
  tiffToPdf: 300,
  applyEdits: 120,
  readEditable: 60,
  pdfPage: 60,
  imageRendition: 60,
  imageThumbnail: 60,
  pdfThumbnail: 60,
  tiffTraits: 60,
};

export function createWorkers() {
  const pool = createWarmPool('The preview worker', () => {
    const worker = confine([process.execPath, ...loader, entry], {
      stdio: ['ignore', 'ignore', 'ipc'],
    });
    return { ...worker, ready: once(worker.child, 'message') };
  });

  return {
    warm: pool.warm,
    close: pool.close,
    /** Gives the type of what the task wrote. */
    run: <Name extends TaskName>(name: Name, job: JobOf<Name>) =>
      pool.run(secondsFor[name], async ({ child }) => {
        const answer = await new Promise<Answer>((resolve, reject) => {
          child.once('message', resolve);
          child.send({ name, job }, (error) => error && reject(new Crash(error.message)));
        });
        if ('mimeType' in answer) return answer.mimeType;
        throw new SatchelError(answer.code, answer.message, { cause: answer.detail });
      }),
  };
}
