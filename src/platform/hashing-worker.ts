// A browser worker for the two hashes that WebCrypto lacks. Each job has a port of its own.
import { argon2id, createSHA256 } from 'hash-wasm';
import type { Bytes, PasscodeCost } from '../container/ports';

export type Job = { kind: 'sha256' } | { kind: 'argon2id'; salt: Bytes; cost: PasscodeCost };
export type Answer = { value: unknown } | { error: string };

/** A digest takes pieces, and then null for its end. Argon2id takes the passcode. */
async function begin(job: Job): Promise<(bytes: Bytes | null) => unknown> {
  if (job.kind === 'sha256') {
    const hasher = await createSHA256();
    return (bytes) => (bytes ? void hasher.update(bytes) : hasher.digest());
  }
  const { memoryKiB: memorySize, passes: iterations } = job.cost;
  const options = { salt: job.salt, memorySize, iterations, parallelism: 1, hashLength: 32 };
  return (password) => argon2id({ ...options, password: password ?? '', outputType: 'binary' });
}

addEventListener('message', ({ data: job, ports: [port] }: MessageEvent<Job>) => {
  const begun = begin(job);
  port!.onmessage = ({ data }: MessageEvent<Bytes | null>) =>
    begun
      .then((step) => step(data))
      .then(
        (value) => port!.postMessage({ value } satisfies Answer),
        (error) => port!.postMessage({ error: String(error) } satisfies Answer),
      );
});
