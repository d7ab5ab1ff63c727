import { execFile, spawn } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { sampleDocx } from '../../backend/demo/samples';
import { filesUnder } from '../../scripts/lib/files';
import { distFolder, projectFolder } from '../../scripts/lib/paths';
import { endProcess, until } from '../../scripts/lib/processes';
import { connectApi } from '../support/api';
import { expect, test } from '../support/fixtures';

const run = promisify(execFile);

const namesUnder = async (folder) =>
  (await filesUnder(folder)).map((file) => path.relative(folder, file));

async function librariesLoadedBy(folder) {
  const bundles = await Promise.all((await filesUnder(folder)).map((file) => readFile(file)));
  const calls = bundles
    .join()
    .matchAll(/\b(?:require|import)(?:\.resolve)?\("((?:@[\w-]+\/)?\w[\w:.-]*)/g);
  return [...new Set([...calls].map(([, name]) => name))].filter((name) => !isBuiltin(name)).sort();
}

test('the packed tarball serves the demo and previews an Office file', async ({ request }) => {
  test.setTimeout(900_000);
  const scratch = await mkdtemp(path.join(tmpdir(), 'satchel-package-'));
  const inScratch = (...names) => path.join(scratch, ...names);
  let server;
  try {
    const packing = ['pack', '--pack-destination', scratch, '--cache', inScratch('cache')];
    const { stdout } = await run('npm', [...packing, '--loglevel=error'], { cwd: projectFolder });
    await run('tar', ['xzf', stdout.trim().split('\n').at(-1)], { cwd: scratch });
    const { bin, dependencies } = JSON.parse(await readFile(inScratch('package/package.json')));
    const command = inScratch('package', bin.satchel);

    expect(await namesUnder(path.join(command, '../../web'))).toEqual(
      await namesUnder(path.join(distFolder, 'package/web')),
    );
    expect(
      Object.keys(dependencies).sort(),
      'dependencies holds what the backend loads, and devDependencies the rest',
    ).toEqual(await librariesLoadedBy(path.dirname(command)));
    // In place of an install, which would need the registry and a compiler.
    for (const name of Object.keys(dependencies)) {
      const link = inScratch('node_modules', name);
      await mkdir(path.dirname(link), { recursive: true });
      await symlink(path.join(projectFolder, 'node_modules', name), link);
    }

    const options = { cwd: scratch, env: { ...process.env, SATCHEL_PREVIEWS: 'on-demand' } };
    server = spawn(command, ['serve', '--demo', '--data', 'data', '--port', '0'], {
      ...options,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let output = '';
    server.stdout.on('data', (text) => (output += text));
    const origin = await until(server, () => /^Satchel is at (\S+)\n/m.exec(output)?.[1]);
    expect(await (await request.get(origin)).text()).toContain('<title>Satchel</title>');

    const token = await run(command, ['token', 'member@demo.example', '--data', 'data'], options);
    const api = connectApi(origin, token.stdout.trim());
    const { homeFolderId } = await api.me();
    const { id } = await api.upload(homeFolderId, 'a.docx', await sampleDocx('Packed', []));
    const preview = await until(server, async () => {
      const { status, bytes } = await api.send('GET', `/files/${id}/preview.pdf`);
      return status === 200 && bytes;
    });
    expect(preview.toString('latin1', 0, 5)).toBe('%PDF-');
  } finally {
    if (server) await endProcess(server);
    await rm(scratch, { recursive: true, force: true, maxRetries: 5 });
  }
});
