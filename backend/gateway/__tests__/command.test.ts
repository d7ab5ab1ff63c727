import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startCompany } from '../../__tests__/support';
import { readToken } from '../token';
import { connectThroughTunnel } from '../tunnel';
import { echo, startHost, startRelay, until } from './support';

const command = ['--import', 'tsx', join(__dirname, '../../cli/main.ts'), 'gateway'];

function satchelGateway(t, args, env = {}) {
  const child = spawn(process.execPath, [...command, ...args], { env: { ...process.env, ...env } });
  const running = { child, output: '', status: once(child, 'close').then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (running.output += text));
  }
  t.after(() => child.kill('SIGKILL'));
  return running;
}

test('the command waits for its server, is missed when killed, and stops cleanly', async (t) => {
  const { context, origin, admin } = await startCompany(t, { listen: true });
  const hosts = [await startHost(t), await startHost(t), await startHost(t)];
  const proxyError = (socket) => socket.resume().end('HTTP/1.1 502 Bad Gateway\r\n\r\n');
  const proxy = await startRelay(t, (await startHost(t, proxyError)).origin);
  const { token } = await admin.call('POST', '/admin/gateways', { name: 'Head office' });
  const folder = await mkdtemp(join(tmpdir(), 'satchel-gateway-'));
  t.after(() => rm(folder, { recursive: true }));
  const tokenFile = join(folder, 'token');
  await writeFile(tokenFile, `\uFEFF${token}\r\n`);

  const [a, b, c] = hosts.map(({ name }) => name);
  const args = ['--server', proxy.origin, '--allow', `${a}, ${b}`, '--allow', c];
  const open = ({ target }) => connectThroughTunnel(context, admin.orgId, target);
  const isConnected = async () => (await admin.get('/admin/gateways')).gateways[0].connected;

  const first = satchelGateway(t, [...args, '--token-file', tokenFile]);
  await until(() => first.output.includes('The server answered 502'));
  proxy.state.origin = origin;
  await until(() => first.output.includes(`Connected to ${proxy.origin}, for ${a}, ${b}, ${c}`));
  for (const host of hosts) assert.equal(String(await echo(await open(host), 'hello')), 'hello');
  first.child.kill('SIGKILL');
  await until(async () => !(await isConnected()));
  await assert.rejects(open(hosts[0]), { code: 'tunnel_down' });

  const second = satchelGateway(t, args, { SATCHEL_GATEWAY_TOKEN: token });
  await until(() => second.output.includes('Connected'));
  await open(hosts[0]);
  second.child.kill('SIGTERM');
  assert.equal(await second.status, 0);
  assert.ok(!(first.output + second.output).includes(readToken(token).secret));
});

test('the command names what is wrong with its settings, and repeats no secret', async (t) => {
  const server = ['--server', (await startHost(t)).origin];
  const good = [...server, '--allow', '127.0.0.1:445'];
  const cases = [
    [[], {}, /--server .*required[^]*--allow .*required/],
    [[...server, '--allow', 'nas'], {}, /host:port/],
    [good, {}, /Give --token-file/],
    [good, { SATCHEL_GATEWAY_TOKEN: 'zebracrossing' }, /not a gateway token/],
    [[...good, '--token-file', 'zebracrossing'], {}, /cannot be read \(ENOENT\)/],
  ];
  for (const [args, env, complaint] of cases) {
    const running = satchelGateway(t, args, env);
    assert.equal(await running.status, 1);
    assert.match(running.output, complaint);
    assert.doesNotMatch(running.output, /zebracrossing/);
  }
});
