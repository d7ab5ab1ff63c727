import { SatchelError } from '../../contract/errors';

const frame = /^\s+at /;

/** The kind of an error and where it arose. Its message may quote a name, an address or a token. */
export function anonymousError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const kind = error instanceof SatchelError ? error.code : /^\w*/.exec(error.name)?.[0];
  const quoted = new Set(error.message.split('\n'));
  const frames = (error.stack ?? '')
    .split('\n')
    .filter((line) => frame.test(line) && !quoted.has(line));
  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}
