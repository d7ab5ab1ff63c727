// The side that runs on the VM.
import './phone-globals';
import { type Reply, decode, encode } from './wire';

interface Host {
  input: never;
  wait(ms: number): Promise<void>;
  resolve(result: unknown): void;
  fail(text: string): void;
}

const vm = globalThis as unknown as { print(line: string): void };
const waiting = new Map<number, (reply: Reply) => void>();
let lastId = 0;

const replyTo = <Value>(id: number) =>
  new Promise<Value>((resolve, reject) =>
    waiting.set(id, ({ value, error }) =>
      error ? reject(new Error(error)) : resolve(value as Value),
    ),
  );

const remote =
  (target: number) =>
  (...args: unknown[]) => {
    vm.print(encode({ id: ++lastId, target, args }));
    return replyTo(lastId);
  };

function receive(line: string) {
  const reply = decode<Reply>(line, remote);
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
}

/** The VM's own timers ignore their delay. */
function timers(wait: Host['wait']) {
  const live = new Set<object>();
  const start =
    (repeats: boolean) =>
    (task: () => void, ms = 0) => {
      const timer = {};
      live.add(timer);
      void (async () => {
        do await wait(ms);
        while (live.has(timer) && (task(), repeats));
      })();
      return timer;
    };
  const clear = (timer: object) => live.delete(timer);
  return {
    setTimeout: start(false),
    setInterval: start(true),
    clearTimeout: clear,
    clearInterval: clear,
  };
}

export function serve(main: (input: never) => Promise<unknown>) {
  Object.assign(globalThis, { receive });
  void replyTo<Host>(0).then(({ input, wait, resolve, fail }) => {
    Object.assign(globalThis, timers(wait));
    main(input).then(resolve, (error: Error) => fail(error.stack ?? String(error)));
  });
}
