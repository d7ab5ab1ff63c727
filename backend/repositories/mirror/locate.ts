import { notFound } from '../../access/refusals';
import type { Context } from '../../context';
import type { FileRow, FolderRow, RepositoryRow } from '../../db/schema';
import { idsOnPath } from '../../folders/paths';
import { sourceOf } from '../node-state';
import type { Source, SourcePath } from '../sources/source';

export interface Located {
  folder: FolderRow;
  repository: RepositoryRow;
  source: Source;
  path: SourcePath;
}

/** Where a folder of an internal repository is at its source. */
export async function locate(context: Context, folderId: string): Promise<Located> {
  const { db } = context;
  const folder = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', folderId)
    .where('deletedWith', 'is', null)
    .executeTakeFirst();
  if (!folder) throw notFound('folder');
  const repository = await db
    .selectFrom('repositories')
    .selectAll()
    .where('id', '=', folder.repositoryId)
    .executeTakeFirstOrThrow();
  const onPath = await db
    .selectFrom('folders')
    .select('sourceName')
    .where('id', 'in', idsOnPath(folder.path))
    .orderBy('path')
    .execute();
  const path = onPath.slice(1).map(({ sourceName }) => sourceName!);
  return { folder, repository, source: sourceOf(context, repository), path };
}

export async function locateFile(context: Context, { folderId, sourceName }: FileRow) {
  const { source, path } = await locate(context, folderId);
  return { source, path: [...path, sourceName!] };
}
