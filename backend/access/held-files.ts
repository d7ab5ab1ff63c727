import { allowedActions, type Action } from '../../contract/actions';
import type { FileView, ShareTerms } from '../../contract/model';
import { inBatches } from '../db/batches';
import { prepared } from '../db/prepared';
import type { Db, FileRow, FileVersionRow } from '../db/schema';
import { presentFile, presentShareTerms } from '../files/present';
import { grantAt, type Access } from './grants';
import { forbidden, notFound } from './refusals';

/** A file that the user may view. */
export interface HeldFile {
  row: FileRow;
  folderPath: string;
  view: FileView;
  actions: Record<Action, boolean>;
}

/** The shares that are in force for the user now. */
export function sharesReceived({
  db,
  principalIds,
  now,
}: Pick<Access, 'db' | 'principalIds' | 'now'>) {
  return db
    .selectFrom('shares')
    .where('recipientId', 'in', principalIds)
    .where('revoked', '=', 0)
    .where((eb) => eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', now)]));
}

const sharesOf = prepared((db, fileIds: string[], principalIds: string[], now: number) =>
  sharesReceived({ db, principalIds, now }).selectAll().where('fileId', 'in', fileIds),
);

async function loadShareTerms({ db, principalIds, now }: Access, fileIds: readonly string[]) {
  const rows = await inBatches(fileIds, (batch) => sharesOf(db, batch, principalIds, now));
  const terms = new Map<string, ShareTerms[]>();
  for (const row of rows) {
    terms.set(row.fileId, [...(terms.get(row.fileId) ?? []), presentShareTerms(row)]);
  }
  return terms;
}

const filesInLiveFolders = prepared((db, ids: string[]) =>
  db
    .selectFrom('files')
    .innerJoin('folders', 'folders.id', 'files.folderId')
    .selectAll('files')
    .select(['folders.path', 'folders.repositoryId', 'folders.name as folderName'])
    .where('files.id', 'in', ids)
    .where('folders.deletedWith', 'is', null),
);

/** Those of the files that the user may view, in the order asked for. */
export async function heldFiles(
  access: Access,
  ids: readonly string[],
  state: 'live' | 'deleted' = 'live',
): Promise<HeldFile[]> {
  const found = await inBatches(ids, (batch) => filesInLiveFolders(access.db, batch));
  const terms = await loadShareTerms(access, state === 'live' ? ids : []);
  const byId = new Map<string, HeldFile>();
  for (const { path, repositoryId, folderName, ...row } of found) {
    const holding = { grant: grantAt(access, path), shares: terms.get(row.id) ?? [] };
    const actions = allowedActions(holding, access.policy, access.now);
    if (!actions.view || (row.deletedAt === null) !== (state === 'live')) continue;
    const place = { repositoryId, folderName: holding.grant && folderName };
    const view = { ...presentFile(row), ...place, ...holding };
    byId.set(row.id, { row, folderPath: path, view, actions });
  }
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

export async function fileViews(access: Access, ids: readonly string[]): Promise<FileView[]> {
  return (await heldFiles(access, ids)).map(({ view }) => view);
}

export function requireAction({ actions }: HeldFile, action: Action): void {
  if (!actions[action]) throw forbidden(`Your access to this file does not allow: ${action}.`);
}

/** Refuses with 404 what the user may not see, and with 403 what they may see but not do. */
export async function requireFile(access: Access, id: string, action: Action = 'view') {
  const [file] = await heldFiles(access, [id]);
  if (!file) throw notFound('file');
  requireAction(file, action);
  return file;
}

const versionRows = prepared((db, ids: string[]) =>
  db.selectFrom('fileVersions').selectAll().where('id', 'in', ids),
);

/** Checks no permission: compare each row's `fileId` with a file that the user holds. */
export async function loadVersions(db: Db, versionIds: Iterable<string>) {
  const rows = await inBatches(versionIds, (batch) => versionRows(db, batch));
  return new Map(rows.map((row) => [row.id, row]));
}

/** A version of a file that the user may view; the current one unless `versionId` is given. */
export async function requireVersion(
  access: Access,
  fileId: string,
  versionId?: string,
): Promise<HeldFile & { version: FileVersionRow }> {
  const file = await requireFile(access, fileId);
  const wanted = versionId ?? file.row.currentVersionId;
  const version = (await loadVersions(access.db, [wanted])).get(wanted);
  if (version?.fileId !== fileId) throw notFound('version');
  return { ...file, version };
}
