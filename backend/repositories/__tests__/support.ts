import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startCompany } from '../../__tests__/support';
import { startFileServer } from '../../../scripts/partners/file-servers';
import { eventually } from '../../testing/eventually';

export const protocols = ['webdav', 'smb'];

/** A company with a repository that starts with `files`. The editor may edit it, the member view it. */
export async function startWithSource(test, protocol, files = {}, options = {}) {
  const company = await startCompany(test, options);
  const server = await startFileServer(protocol, options);
  test.after(server.close);
  for (const [path, content] of Object.entries(files)) await server.put(path, content);
  const { admin, editor, member } = company;

  const entryOf = async ({ id }) =>
    (await admin.get('/admin/repositories')).repositories.find((entry) => entry.id === id);

  async function attach(settings = {}) {
    const body = { kind: 'internal', name: 'Archive', ...server.connection, ...settings };
    const repository = await admin.call('POST', '/admin/repositories', body);
    const root = { id: repository.rootFolderId, orgId: repository.orgId };
    await company.allow(root, editor, 'edit');
    await company.allow(root, member, 'view');
    await eventually(async () => {
      const { scannedAt, problem } = await entryOf(repository);
      return scannedAt ?? problem;
    });
    return { repository, root };
  }

  const list = ({ id }, query = '') => editor.get(`/folders/${id}?limit=10000${query}`);
  const namesIn = async (folder, query) => {
    const { folders, files } = await list(folder, query);
    return [...folders.map(({ name }) => `${name}/`), ...files.map(({ name }) => name)].sort();
  };
  async function find(folder, name) {
    const { folders, files } = await list(folder);
    return [...folders, ...files].find((entry) => entry.name === name) ?? assert.fail(name);
  }
  async function read({ id }, query = '') {
    const reply = await editor.send('GET', `/files/${id}/content${query}`);
    assert.equal(reply.statusCode, 200, reply.body);
    return reply.body;
  }

  return {
    ...company,
    ...(options.unattached ? {} : await attach()),
    server,
    attach,
    entryOf,
    list,
    namesIn,
    find,
    read,
    onDisk: (path) => readFile(join(server.folder, path), 'utf8'),
    namesOnDisk: async (path = '') => (await readdir(join(server.folder, path))).sort(),
  };
}
