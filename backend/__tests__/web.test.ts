import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { startBackend } from '../testing';
import { assertRefused } from './support';

test('the web app is served from its folder alone, under a strict policy', async (t) => {
  const root = await mkdtemp(join(tmpdir(), 'satchel-web-'));
  t.after(() => rm(root, { recursive: true }));
  for (const [path, content] of Object.entries({
    'beside.txt': 'not served',
    'web/index.html': 'the app',
    'web/index.html.br': brotliCompressSync('the app'),
    'web/_expo/static/main-1a2b.js': 'code'.repeat(1000),
    'web/assets/node_modules/@scope/icons.ttf': 'font',
    'web/pdfjs/worker.mjs': 'worker',
    'web/pdfjs/decoder.wasm': 'wasm',
  })) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await writeFile(join(root, path), content);
  }
  const { app, close } = await startBackend({ webDir: join(root, 'web') });
  t.after(close);

  for (const url of ['/', '/app', '/app/signed-in?code=1', '/app/folders/x', '/index.html']) {
    const { body, headers } = await app.inject(url);
    assert.deepEqual([body, headers['cache-control']], ['the app', 'no-cache'], url);
    assert.match(
      headers['content-security-policy'],
      /^default-src 'self'; script-src 'self' 'wasm-unsafe-eval';/,
    );
  }
  const { headers } = await app.inject({ url: '/', headers: { 'accept-encoding': 'gzip, br' } });
  assert.deepEqual(
    [headers['content-encoding'], headers['content-type']],
    ['br', 'text/html; charset=utf-8'],
  );
  const again = { 'accept-encoding': 'br', 'if-none-match': headers.etag };
  assert.equal((await app.inject({ url: '/', headers: again })).statusCode, 304);
  assert.match(
    (await app.inject('/_expo/static/main-1a2b.js')).headers['cache-control'],
    /immutable/,
  );
  assert.equal((await app.inject('/assets/node_modules/%40scope/icons.ttf')).body, 'font');
  assert.match((await app.inject('/pdfjs/worker.mjs')).headers['content-type'], /javascript/);
  assert.equal(
    (await app.inject('/pdfjs/decoder.wasm')).headers['content-type'],
    'application/wasm',
  );

  for (const url of ['/missing.js', '/pdfjs', '/pdfjs/'])
    await assertRefused(app.inject(url), 404, 'not_found');
  const outside = await app.inject('/..%2Fbeside.txt');
  assert.ok(
    outside.statusCode >= 400 && outside.statusCode < 500 && !outside.body.includes('not served'),
  );
});
