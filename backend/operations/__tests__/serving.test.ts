import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listenTo } from '../../__tests__/support';
import { openContext } from '../../context';
import { createOrganisation, createUser } from '../../provision';
import { issueScriptToken } from '../../sign-in/sessions';
import { creationHeaders } from '../../testing';
import { checkExposure } from '../exposure';
import { loadIdentity } from '../tls';

const run = promisify(execFile);
const command = ['--import', 'tsx', join(__dirname, '../../cli/main.ts'), 'serve'];

async function installation(t) {
  const root = await mkdtemp(join(tmpdir(), 'satchel-serving-'));
  const data = join(root, 'data');
  const kills = [];
  t.after(async () => {
    await Promise.all(kills.map((kill) => kill()));
    await rm(root, { recursive: true, force: true, maxRetries: 5 });
  });
  const env = {
    ...process.env,
    SATCHEL_DATA: data,
    SATCHEL_PORT: '0',
    SATCHEL_PREVIEWS: 'on-demand',
  };

  async function serve(args, variables = {}) {
    const child = spawn(process.execPath, [...command, ...args], { env: { ...env, ...variables } });
    const exited = once(child, 'exit');
    kills.push(() => (child.kill('SIGKILL'), exited));
    const lines = createInterface(child.stderr)[Symbol.asyncIterator]();
    async function logged(pattern) {
      for (let line = await lines.next(); !line.done; line = await lines.next()) {
        if (pattern.test(line.value)) return;
      }
      assert.fail(`The server never logged ${pattern}.`);
    }
    const output = String(await Promise.race([once(child.stdout, 'data'), exited]));
    const origin = output.match(/https?:\/\/127\.0\.0\.1:\d+/g).at(-1);
    return { child, exited, logged, origin };
  }
  const refusal = (args, variables = {}) =>
    run(process.execPath, [...command, ...args], { env: { ...env, ...variables } }).then(
      () => assert.fail('It started.'),
      ({ stderr }) => stderr,
    );

  async function certificate(name) {
    const [cert, key] = [join(root, `${name}.pem`), join(root, `${name}.key`)];
    await run('openssl', [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '2', '-subj', `/CN=${name}`],
      ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', cert, '-keyout', key],
    ]);
    return { cert, key, pem: await readFile(cert) };
  }
  return { data, serve, refusal, certificate };
}

test('every wrong setting is named at once, without its value, before anything is made', async (t) => {
  const { data, refusal } = await installation(t);
  const said = await refusal(['--port', '70000', '--trust-proxy', 'nginx'], {
    SATCHEL_METRICS_TOKEN: 'hunter2',
    SATCHEL_PUBLIC_URL: 'http://files.example',
    SATCHEL_DEMO: 'perhaps',
  });
  assert.deepEqual(said.match(/(?<=\(SATCHEL_)\w+(?=\): Give )/g), [
    ...['PORT', 'PUBLIC_URL', 'TRUST_PROXY', 'METRICS_TOKEN', 'DEMO'],
  ]);
  assert.doesNotMatch(said, /hunter2/);
  assert.match(await refusal(['--tls-cert', 'alone.pem']), /--tls-key together/);
  assert.ok(!existsSync(data));
});

test('plain HTTP faces the network only behind a named proxy', () => {
  const publicUrl = new URL('https://files.example');
  const tls = { tlsCert: 'cert.pem', tlsKey: 'key.pem' };
  for (const host of ['127.0.0.1', '::1', 'localhost']) checkExposure({ host });
  for (const host of ['0.0.0.0', '::', '10.0.0.5']) {
    for (const given of [{}, { publicUrl }, { trustProxy: '10.0.0.1' }]) {
      assert.throws(() => checkExposure({ host, ...given }), /Plain HTTP/);
    }
    assert.throws(() => checkExposure({ host, ...tls }), /give --public-url/);
    checkExposure({ host, publicUrl, ...tls });
    checkExposure({ host, publicUrl, trustProxy: '10.0.0.1' });
  }
});

test('it serves HTTPS, and takes a renewed certificate without a restart', async (t) => {
  const { serve, certificate } = await installation(t);
  const [first, second] = await Promise.all([certificate('first'), certificate('second')]);
  assert.throws(() => loadIdentity(first.cert, second.key), /not the certificate's key/);
  assert.throws(() => loadIdentity(first.key, first.key), /holds no certificate/);
  assert.throws(() => loadIdentity(`${first.cert}.absent`, first.key), /cannot be read \(ENOENT/);
  const later = t.mock.method(Date, 'now', () => Date.parse('2200-01-01'));
  assert.throws(() => loadIdentity(first.cert, first.key), /expired on/);
  later.mock.restore();

  const { child, origin, logged } = await serve(
    ['--tls-cert', first.cert, '--tls-key', first.key, '--public-url', 'https://localhost'],
    { SATCHEL_TLS_CRET: 'misspelt' },
  );
  async function ask({ pem: ca }) {
    const [reply] = await once(get(`${origin}/me`, { ca, agent: false }), 'response');
    return [reply.resume().statusCode, reply.headers['strict-transport-security']];
  }
  const answered = [401, 'max-age=31536000'];
  await logged(/SATCHEL_TLS_CRET is not a setting/);
  assert.deepEqual(await ask(first), answered);
  await logged(/"route":"\/me"/);

  await writeFile(first.cert, 'half written');
  child.kill('SIGHUP');
  await logged(/holds no certificate/);
  assert.deepEqual(await ask(first), answered);
  await Promise.all([copyFile(second.cert, first.cert), copyFile(second.key, first.key)]);
  child.kill('SIGHUP');
  await logged(/read again/);
  assert.deepEqual(await ask(second), answered);
});

/** A server that has been told to stop, with an event stream open and an upload half sent. */
async function stopping(t, seconds) {
  const { data, serve } = await installation(t);
  const context = await openContext({ dataDir: data });
  const { id: orgId } = await createOrganisation(context, { code: 'acme', name: 'Acme' });
  const { user } = await createUser(context, { orgId, email: 'a@acme.example' });
  const token = { authorization: `Bearer ${await issueScriptToken(context, user)}` };
  await context.db.destroy();

  const server = await serve(['--shutdown-seconds', seconds, '--log-level', 'info']);
  await listenTo(server.origin, token);
  const creation = creationHeaders({ folderId: user.homeFolderId, name: 'a' }, 8);
  const headers = { ...token, ...creation, 'content-length': 8, expect: '100-continue' };
  const upload = request(`${server.origin}/files`, { method: 'POST', headers });
  const answer = once(upload, 'response').catch((error) => [error]);
  await once(upload, 'continue');
  upload.write('half');
  server.child.kill('SIGTERM');
  await server.logged(/Stopping/);
  return { ...server, upload, answer };
}

test('a shutdown takes nothing new, and lets a running upload end', async (t) => {
  const { origin, exited, upload, answer } = await stopping(t, '3600');
  await assert.rejects(once(request(origin, { agent: false }).end(), 'response'), /ECONNRE/);
  upload.end('done');
  assert.ok((await answer)[0].headers['satchel-file-id']);
  assert.deepEqual(await exited, [0, null]);
});

test('a shutdown cuts a request that outlasts its time', async (t) => {
  const { exited, logged, answer } = await stopping(t, '1');
  await logged(/"requests":1,"msg":"Running requests were cut short/);
  assert.equal((await answer)[0].code, 'ECONNRESET');
  assert.deepEqual(await exited, [0, null]);
});
