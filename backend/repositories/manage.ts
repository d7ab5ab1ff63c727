import { randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import type { User } from '../../contract/model';
import { duplicateKey } from '../../contract/names';
import type {
  ConnectionTest,
  ManagedRepository,
  NewRepository,
  RepositoryPatch,
} from '../../contract/repositories';
import { accessChanged, principalsReaching } from '../access/audience';
import { notFound } from '../access/refusals';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { flag, isoTimeOrNull, type Db, type RepositoryRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { markDeleted } from '../folders/deletion';
import { addRootFolder } from '../folders/members';
import { nameColumns, storedName } from '../folders/naming';
import { childPath, within } from '../folders/paths';
import { connectionOf, passwordPurpose, sealPassword } from './credentials';
import { cleanAddress } from './sources/address';
import { connect } from './sources/connect';
import { nothingThere } from './sources/failures';

export function managedRepositories(db: Db, orgId: string) {
  return db
    .selectFrom('repositories')
    .innerJoin('folders', (join) =>
      join.onRef('repositoryId', '=', 'repositories.id').on('parentId', 'is', null),
    )
    .selectAll('repositories')
    .select('folders.id as rootFolderId')
    .where('repositories.orgId', '=', orgId)
    .where('personal', '=', 0)
    .where('removed', '=', 0);
}

type Managed = RepositoryRow & { rootFolderId: string };

export function presentRepository(row: Managed): ManagedRepository {
  const { id, orgId, name, kind, rootFolderId, baseUrl, username, problem } = row;
  return {
    ...{ id, orgId, name, kind, rootFolderId, baseUrl, username, problem },
    needsVpn: row.needsVpn === 1,
    hasPassword: row.sealedPassword !== null,
    scannedAt: isoTimeOrNull(row.scannedAt),
  };
}

async function requireRepository(db: Db, orgId: string, id: string): Promise<Managed> {
  const row = await managedRepositories(db, orgId)
    .where('repositories.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('repository');
  return row;
}

async function freeName({ db, orgId }: Write, id: string, typed: string): Promise<string> {
  const name = storedName(typed);
  const others = managedRepositories(db, orgId).where('repositories.id', '<>', id);
  if (await others.where('nameKey', '=', duplicateKey(name)).executeTakeFirst()) {
    throw new SatchelError('already_exists', 'Another repository has that name.');
  }
  return name;
}

type Stored = Pick<RepositoryRow, 'id' | 'baseUrl' | 'needsVpn' | 'username' | 'sealedPassword'>;

const unset = (id: string): Stored => ({
  id,
  baseUrl: null,
  needsVpn: 0,
  username: '',
  sealedPassword: null,
});

/** A stored password goes to no other server, network or account than it was typed for. */
function withConnection(context: Context, before: Stored, patch: RepositoryPatch): Stored {
  if (/\p{Cc}/u.test(`${patch.username}${patch.password}`)) {
    throw new SatchelError('invalid_request', 'A user name or password has a control character.');
  }
  const after = {
    id: before.id,
    baseUrl: patch.baseUrl === undefined ? before.baseUrl : cleanAddress(patch.baseUrl),
    needsVpn: patch.needsVpn === undefined ? before.needsVpn : flag(patch.needsVpn),
    username: patch.username?.toWellFormed() ?? before.username,
  };
  if (patch.password !== undefined) {
    return { ...after, sealedPassword: sealPassword(context, after, patch.password) };
  }
  if (before.sealedPassword !== null && passwordPurpose(after) !== passwordPurpose(before)) {
    throw new SatchelError(
      'repository_password_needed',
      'Give the password again when the address, the network or the user name changes.',
    );
  }
  return { ...after, sealedPassword: before.sealedPassword };
}

const detailsOf = ({ baseUrl, needsVpn, username }: Stored) =>
  baseUrl === null ? {} : { baseUrl, needsVpn: needsVpn === 1, username };

export async function addRepository(
  context: Context,
  change: Write,
  admin: User,
  wanted: NewRepository,
) {
  const { db, orgId } = change;
  const { kind } = wanted;
  const id = randomUUID();
  const name = await freeName(change, id, wanted.name);
  const stored =
    kind === 'cloud'
      ? { ...unset(id), username: null }
      : withConnection(context, unset(id), wanted);
  await db
    .insertInto('repositories')
    .values({ ...stored, orgId, name, kind, personal: 0 })
    .execute();
  const root = await addRootFolder(change, { repositoryId: id, name, ownerId: admin.id });
  if (kind === 'internal') {
    await db
      .updateTable('folders')
      .set({ sourceName: '', unread: 1 })
      .where('id', '=', root.id)
      .execute();
  }
  const details = detailsOf(stored);
  await recordAction(change, admin, { topic: 'repository', verb: 'added', subject: name, details });
  return presentRepository(await requireRepository(db, orgId, id));
}

export async function changeRepository(
  context: Context,
  change: Write,
  admin: User,
  id: string,
  { name: typedName, ...connection }: RepositoryPatch,
) {
  const { db, orgId } = change;
  const before = await requireRepository(db, orgId, id);
  const name = typedName === undefined ? before.name : await freeName(change, id, typedName);
  const reconnects = Object.keys(connection).length > 0;
  if (reconnects && before.kind === 'cloud') {
    throw new SatchelError('invalid_request', 'A cloud repository has only a name.');
  }
  const stored = withConnection(context, before, connection);
  await db
    .updateTable('repositories')
    .set({ ...stored, name, ...(reconnects && { scanDueAt: 0, problem: null }) })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('folders')
    .set(nameColumns(name))
    .where('id', '=', before.rootFolderId)
    .execute();
  await accessChanged(change, await principalsReaching(db, childPath('', before.rootFolderId)));
  const details = reconnects ? detailsOf(stored) : {};
  await recordAction(change, admin, {
    topic: 'repository',
    verb: 'changed',
    subject: name,
    details,
  });
  return presentRepository(await requireRepository(db, orgId, id));
}

/** Nothing is asked of the source. Housekeeping then purges our own rows and copies. */
export async function removeRepository(change: Write, admin: User, id: string): Promise<void> {
  const { db, orgId } = change;
  const { kind, name, rootFolderId } = await requireRepository(db, orgId, id);
  const root = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', rootFolderId)
    .executeTakeFirstOrThrow();
  const liveFile = db
    .selectFrom('folders')
    .innerJoin('files', 'files.folderId', 'folders.id')
    .select('files.id')
    .where(within(root.path))
    .where('deletedWith', 'is', null)
    .where('files.deletedAt', 'is', null)
    .limit(1);
  if (kind === 'cloud' && (await liveFile.executeTakeFirst())) {
    throw new SatchelError(
      'repository_not_empty',
      'Move or delete its files first: they exist nowhere else.',
    );
  }
  await db
    .updateTable('repositories')
    .set({ removed: 1, sealedPassword: null })
    .where('id', '=', id)
    .execute();
  await markDeleted(change, root, 0);
  await recordAction(change, admin, { topic: 'repository', verb: 'removed', subject: name });
}

/** Lists the root through a connection of its own, and stores nothing. */
export async function testConnection(context: Context, orgId: string, test: ConnectionTest) {
  const { repositoryId: id, ...patch } = test;
  const before = id ? await requireRepository(context.db, orgId, id) : unset(randomUUID());
  const source = connect(
    context,
    connectionOf(context, { ...withConnection(context, before, patch), orgId }),
  );
  const entries = await source.list([]).finally(source.close);
  if (!entries) throw nothingThere();
  return { itemCount: entries.length };
}
