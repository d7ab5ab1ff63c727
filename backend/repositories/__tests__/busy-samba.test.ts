import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { findProgram } from '../../programs/find-program';
import { handOver } from '../../storage/streams';
import { putWithSmbclient } from '../sources/smbclient';
import { startWithSource } from './support';

const large = () => randomBytes(40_000_000).fill(0, 0, 16);

test('large files go to and from a signing Samba that sends interim answers', async (t) => {
  const [theirs, ours] = [large(), large()];
  const files = { 'theirs.bin': theirs };
  const { editor, root, server, find } = await startWithSource(t, 'smb', files, { interim: true });
  await editor.upload(root.id, 'ours.bin', ours);
  assert.ok(ours.equals(await readFile(join(server.folder, 'ours.bin'))));
  const { id } = await find(root, 'theirs.bin');
  assert.ok(theirs.equals((await editor.send('GET', `/files/${id}/content`)).rawPayload));
});

test("smbclient takes a folder's name as text, and names a refusal", async (t) => {
  const folder = "-x; !ls Übersicht 100% 'a'";
  const files = { [`${folder}/other`]: '' };
  const { server, onDisk } = await startWithSource(t, 'smb', files, { unattached: true });
  const route = { ...server.connection, via: { host: '127.0.0.1', port: server.port } };
  const bytes = { copyTo: (sink) => handOver(sink, Buffer.from('plan')) };
  const content = { bytes, sizeBytes: 4, signal: t.signal };
  const put = (...names) => putWithSmbclient(findProgram('smbclient'), route, names, content);

  await put('files', folder, '.staged');
  assert.equal(await onDisk(`${folder}/.staged`), 'plan');
  await assert.rejects(put('files', 'absent', '.staged'), { code: 'repository_unreachable' });
  await assert.rejects(onDisk('.staged'), { code: 'ENOENT' });
});
