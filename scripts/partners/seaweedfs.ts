import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import { connectStore } from '../../backend/storage/bucket';
import { findProgram } from '../lib/programs';
import { reservePorts } from './ports';
import { startRestartable } from './restartable';

const services = ['master', 'volume', 'filer', 's3'];

async function takesWrites(url: string): Promise<boolean> {
  const { client, Bucket } = connectStore(url);
  const inTime = () => ({ abortSignal: AbortSignal.timeout(10_000) });
  await client.send(new CreateBucketCommand({ Bucket }), inTime()).catch(() => undefined);
  return client
    .send(new PutObjectCommand({ Bucket, Key: 'ready', Body: Buffer.alloc(65_536) }), inTime())
    .then(Boolean, () => false)
    .finally(() => client.destroy());
}

/** A new S3 server on loopback, with one bucket. */
export async function startSeaweedfs() {
  const weed = findProgram('weed');
  if (!weed) throw new Error('SeaweedFS is not installed. `npm test` installs it.');
  const folder = await mkdtemp(path.join(tmpdir(), 'satchel-seaweedfs-'));
  const credentials = { accessKey: 'satchel', secretKey: randomBytes(16).toString('hex') };
  const identity = { name: 'satchel', credentials: [credentials], actions: ['Admin'] };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const reserved = await reservePorts();
  const flags = services.flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
  const ports = new Map(flags.map((flag, index) => [flag, reserved[index]]));
  const settings = {
    ...Object.fromEntries(ports),
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 1000,
    'volume.max': 100,
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': 'filer.sock',
    s3: true,
    's3.config': 's3.json',
    's3.iam': false,
    's3.port.iceberg': 0,
    's3.localSocket': 's3.sock',
  };
  const args = Object.entries(settings).map(([name, value]) => `-${name}=${value}`);
  const url = `http://satchel:${credentials.secretKey}@127.0.0.1:${ports.get('s3.port')}/satchel`;
  const server = await startRestartable({
    folder,
    launch: () => spawn(weed, ['-logtostderr', 'server', ...args], { cwd: folder }),
    isReady: () => takesWrites(url),
    stopSignal: 'SIGKILL',
  });
  return { url, ...server };
}
