import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

/** Below the range from which systems hand out ports, so that nobody is given one by chance. */
const [firstPort, blocks, blockSize] = [12_000, 1500, 10];

function listenOn(port: number): Promise<Server | null> {
  const server = createServer().listen(port, '127.0.0.1').unref();
  return once(server, 'listening').then(
    () => server,
    () => null,
  );
}

/**
 * Nine ports for a server that is slow to bind them, or is stopped and started. This process
 * holds a tenth until it ends, which keeps others off the block.
 */
export async function reservePorts(): Promise<number[]> {
  for (;;) {
    const first = firstPort + randomInt(blocks) * blockSize;
    if (!(await listenOn(first))) continue;
    const ports = Array.from({ length: blockSize - 1 }, (_, index) => first + 1 + index);
    const probes = await Promise.all(ports.map(listenOn));
    await Promise.all(probes.map((probe) => probe && once(probe.close(), 'close')));
    if (probes.every(Boolean)) return ports;
  }
}
