import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { openContext } from '../context';
import { createFolder } from '../provision';
import { authorizeUrl, creationHeaders } from '../testing';
import { listenTo } from './support';

const command = ['--import', 'tsx', join(__dirname, '../cli/main.ts')];

async function installation(t) {
  const root = await mkdtemp(join(tmpdir(), 'satchel-cli-'));
  const data = join(root, 'data');
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await rm(root, { recursive: true, force: true, maxRetries: 5 });
  });

  async function satchel(args, input = '') {
    const running = promisify(execFile)(process.execPath, [...command, ...args, '--data', data]);
    running.child.stdin.end(input);
    return (await running).stdout;
  }

  async function serve(...args) {
    const env = { ...process.env, SATCHEL_PREVIEWS: 'on-demand' };
    const child = spawn(
      process.execPath,
      [...command, 'serve', '--data', data, '--port', '0', ...args],
      { env, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const exited = once(child, 'exit');
    const stop = async (signal) => (child.kill(signal), (await exited)[0]);
    servers.push({ stop });
    const output = String(await Promise.race([once(child.stdout, 'data'), exited]));
    return { output, stop, origin: /^Satchel is at (http:\/\/127\.0\.0\.1:\d+)$/m.exec(output)[1] };
  }
  return { data, satchel, serve };
}

async function signInStatus(origin, org, credentials) {
  const form = { method: 'POST', body: new URLSearchParams(credentials), redirect: 'manual' };
  return (await fetch(origin + authorizeUrl(org, 'v'), form)).status;
}

test('the commands set up an organisation whose writes survive a kill', async (t) => {
  const { data, satchel, serve } = await installation(t);
  await assert.rejects(satchel(['token', 'a@acme.example']), /holds no Satchel data/);
  assert.ok(!existsSync(data));
  await satchel(['org', 'create', 'ACME', 'Acme Ltd']);
  const server = await serve();

  const addUser = (email, ...args) => ['user', 'add', email, '--org', 'acme', ...args];
  const [generated] = await Promise.all([
    satchel(addUser('a@acme.example', '--admin')),
    satchel(addUser('b@acme.example', '--password-stdin'), 'a chosen password\n'),
    assert.rejects(satchel(addUser('c@acme.example', '--password-stdin'), 'short'), /10 to 1024/),
    assert.rejects(satchel(['org', 'create', 'acme', 'Again']), /"acme" is taken/),
  ]);
  for (const [email, password] of [
    ['a@acme.example', generated.trim()],
    ['b@acme.example', 'a chosen password'],
  ]) {
    assert.equal(await signInStatus(server.origin, 'acme', { email, password }), 303);
  }

  const token = await satchel(['token', 'A@acme.example']);
  assert.match(token, /^[\w-]{43}\n$/);
  const headers = { authorization: `Bearer ${token.trim()}` };
  const { user, roots } = await (await fetch(`${server.origin}/overview`, { headers })).json();
  assert.equal(roots[1].name, 'Company');

  const next = await listenTo(server.origin, headers);
  const elsewhere = await openContext({ dataDir: data });
  await createFolder(elsewhere, user, user.homeFolderId, 'From another process');
  await elsewhere.db.destroy();
  assert.equal(await next(), 'data: changes');

  const creation = { ...headers, ...creationHeaders({ folderId: roots[1].id, name: 'a' }, 4) };
  const upload = await fetch(`${server.origin}/files`, {
    method: 'POST',
    headers: creation,
    body: 'kept',
  });
  await server.stop('SIGKILL');
  const restarted = await serve();
  const content = `${restarted.origin}/files/${upload.headers.get('satchel-file-id')}/content`;
  assert.equal(await (await fetch(content, { headers })).text(), 'kept');
  await listenTo(restarted.origin, headers);
  assert.equal(await restarted.stop('SIGTERM'), 0);
});

test('the demo prints the same three working passwords at every start', async (t) => {
  const { serve } = await installation(t);
  const accountsIn = ({ output }) =>
    [...output.matchAll(/^ +(\w+@demo\.example) +(\S+)$/gm)].map(([, email, password]) => ({
      email,
      password,
    }));
  const first = await serve('--demo');
  await first.stop('SIGTERM');
  const second = await serve('--demo');
  assert.deepEqual(accountsIn(second), accountsIn(first));
  assert.equal(new Set(accountsIn(second).map(({ password }) => password)).size, 3);
  for (const account of accountsIn(second))
    assert.equal(await signInStatus(second.origin, 'demo', account), 303);
});
