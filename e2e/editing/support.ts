// Free of Playwright, so that the phone tests use it too.
import type { VersionPage } from '../../contract/editing';
import type { Api, Content } from '../support/api';
import type { Backend } from '../support/backend';

/** A file in a folder of the member's that the editor may edit too, with these versions in turn. */
export async function teamFile(
  backend: Backend,
  name: string,
  first: Content,
  ...later: Content[]
) {
  const [mine, theirs] = [backend.api('member'), backend.api('editor')];
  const folder = await mine.createFolder((await mine.me()).homeFolderId, 'Team');
  const members = `/folders/${folder.id}/members/${(await theirs.me()).id}`;
  await mine.call('PUT', members, { permission: 'edit' });
  let file = await mine.upload(folder.id, name, first);
  for (const content of later) file = await mine.uploadVersion(file, content);
  return file;
}

/** The text of every version of every file in the folder, newest first. */
export async function histories(api: Api, folderId: string) {
  const found: Record<string, string[]> = {};
  for (const { id, name } of (await api.list(folderId)).files) {
    const { versions } = await api.call<VersionPage>('GET', `/files/${id}/versions`);
    const contents = versions.map((each) =>
      api.send('GET', `/files/${id}/content?version=${each.id}`),
    );
    found[name] = (await Promise.all(contents)).map(({ bytes }) => String(bytes));
  }
  return found;
}
