// Sets an organisation up from outside a request, with no permission checks: for the command
// line, the demo and tests.
import { randomUUID } from 'node:crypto';
import type { Permission, User } from '../contract/model';
import type { Context } from './context';
import type { FileRow, FolderRow } from './db/schema';
import { write, type Write } from './db/transactions';
import { addGroup, setGroupMember } from './directory/groups';
import { inspectBlob } from './files/inspect';
import { addFile, addVersion, type Content } from './files/records';
import { addSubfolder } from './folders/create';
import { addRootFolder, setMember } from './folders/members';
import { storedName } from './folders/naming';

export { createOrganisation } from './directory/organisations';
export { createUser } from './directory/users';

type Author = Pick<User, 'id' | 'orgId'>;

/** Adds a cloud repository and gives its root folder, which `owner` owns. */
export function createRepository(context: Context, owner: Author, typedName: string) {
  const name = storedName(typedName);
  return write(context, owner.orgId, async (change): Promise<FolderRow> => {
    const id = randomUUID();
    await change.db
      .insertInto('repositories')
      .values({ id, orgId: owner.orgId, name, kind: 'cloud', needsVpn: 0, personal: 0 })
      .execute();
    return addRootFolder(change, { repositoryId: id, name, ownerId: owner.id });
  });
}

export function createFolder(context: Context, author: Author, parentId: string, name: string) {
  return write(context, author.orgId, async (change) => {
    const parent = change.db.selectFrom('folders').selectAll().where('id', '=', parentId);
    return addSubfolder(change, await parent.executeTakeFirstOrThrow(), name, author.id);
  });
}

export function createGroup(context: Context, orgId: string, name: string, userIds: string[]) {
  return write(context, orgId, async (change) => {
    const group = await addGroup(change, name);
    for (const userId of userIds) await setGroupMember(change, { groupId: group.id, userId }, true);
    return group;
  });
}

/** `principalId` is a user's or a group's. Null takes the grant away. */
export function grant(
  context: Context,
  folder: Pick<FolderRow, 'id' | 'orgId'>,
  principalId: string,
  permission: Permission | null,
): Promise<void> {
  return write(context, folder.orgId, (change) =>
    setMember(change, folder.id, principalId, permission),
  );
}

async function storeVersion(
  context: Context,
  { orgId, name, bytes }: { orgId: string; name: string; bytes: Uint8Array },
  record: (change: Write, content: Content) => Promise<FileRow>,
): Promise<FileRow> {
  const storageKey = randomUUID();
  const sizeBytes = await context.blobs.append(storageKey, 0, [bytes]);
  const content = await inspectBlob(context, { storageKey, sizeBytes }, name);
  const file = await write(context, orgId, (change) => record(change, content));
  context.events.emit('versionAdded', content);
  return file;
}

export function createFile(
  context: Context,
  author: Author,
  file: { folderId: string; name: string; bytes: Uint8Array; tags?: string[] },
): Promise<FileRow> {
  return storeVersion(context, { ...file, orgId: author.orgId }, (change, content) =>
    addFile(change, { ...file, createdBy: author.id }, content),
  );
}

export function createVersion(
  context: Context,
  author: Author,
  { id, name }: Pick<FileRow, 'id' | 'name'>,
  bytes: Uint8Array,
): Promise<FileRow> {
  return storeVersion(context, { orgId: author.orgId, name, bytes }, async (change, content) => {
    const file = change.db.selectFrom('files').selectAll().where('id', '=', id);
    return addVersion(change, await file.executeTakeFirstOrThrow(), author.id, content);
  });
}
