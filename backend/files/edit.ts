import type { FilePatch } from '../../contract/browsing';
import { typeByName } from '../../contract/file-types/type-of';
import { extensionOf } from '../../contract/names';
import { accessChanged, endUnbackedShares } from '../access/audience';
import { requireFolder, type Access, type Actor } from '../access/grants';
import {
  heldFiles,
  requireAction,
  requireFile,
  requireVersion,
  type HeldFile,
} from '../access/held-files';
import { requireMove } from '../access/moves';
import { notFound } from '../access/refusals';
import { recordActivity } from '../changes/activity';
import type { Context } from '../context';
import type { ActivityRow, FileRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { restorableSince } from '../durations';
import { freeName, storedName } from '../folders/naming';
import { readAs, writeAs } from '../http/api';
import { isStored } from '../repositories/content';
import { typeOfBlob } from './inspect';
import { labelColumns, reviseFile } from './records';

function note(
  change: Write,
  { user }: Access,
  kind: ActivityRow['kind'],
  { id, name }: Pick<FileRow, 'id' | 'name'>,
) {
  return recordActivity(change, { kind, actorId: user.id, fileId: id, summary: name });
}

async function requireFileMove(access: Access, file: HeldFile, targetId: string) {
  requireAction(file, 'move');
  const source = { grant: file.view.grant, path: file.folderPath };
  await requireMove(access.db, source, await requireFolder(access, targetId));
}

/** A move can take a file beyond the reach of those who shared it. */
async function recheckShares(change: Write, fileId: string) {
  const shares = change.db.selectFrom('shares').select('sharedBy').where('fileId', '=', fileId);
  const makers = (await shares.execute()).map(({ sharedBy }) => sharedBy);
  const cutOff = await endUnbackedShares(change.db, makers);
  if (cutOff.length > 0) await accessChanged(change, cutOff);
}

/** A type that came from the extension must follow a rename. Reads the file, so comes first. */
async function retype(context: Context, actor: Actor, id: string, typedName: string) {
  const file = await readAs(context, actor, (access) => requireVersion(access, id));
  requireAction(file, 'rename');
  const name = storedName(typedName);
  if (extensionOf(name) === extensionOf(file.row.name)) return null;
  const { version } = file;
  const mimeType = isStored(version) ? await typeOfBlob(context, version, name) : typeByName(name);
  return { ...version, mimeType };
}

const cleanTags = (tags: string[]) => [
  ...new Set(tags.map((tag) => tag.toWellFormed().normalize('NFC'))),
];

export async function updateFile(context: Context, actor: Actor, id: string, patch: FilePatch) {
  const retyped = patch.name === undefined ? null : await retype(context, actor, id, patch.name);
  const updated = await writeAs(context, actor, async (change, access) => {
    const file = await requireFile(access, id, patch.name === undefined ? 'edit' : 'rename');
    const { row } = file;
    const { folderId = row.folderId } = patch;
    const moved = folderId !== row.folderId;
    if (moved) await requireFileMove(access, file, folderId);

    const wanted = patch.name === undefined ? row.name : storedName(patch.name);
    // At a source it may have a twin by our rule, which is no reason to rename it.
    const stays = !moved && wanted === row.name;
    const name = stays
      ? wanted
      : await freeName(change.db, folderId, { kind: 'file', id, name: wanted });
    const labels = labelColumns(name, cleanTags(patch.tags ?? file.view.tags));
    if (stays) labels.nameKey = row.nameKey;
    const mimeType = retyped?.id === row.currentVersionId ? retyped.mimeType : row.mimeType;
    await reviseFile(change, row, { ...labels, folderId, mimeType });
    if (wanted !== row.name) await note(change, access, 'rename', { id, name });
    if (moved) {
      await note(change, access, 'move', { id, name });
      await recheckShares(change, id);
    }
    return (await requireFile(access, id)).view;
  });
  if (retyped && isStored(retyped)) context.events.emit('versionAdded', retyped);
  return updated;
}

export async function deleteFile(change: Write, access: Access, id: string) {
  const { row } = await requireFile(access, id, 'delete');
  await reviseFile(change, row, { deletedAt: change.now });
  await note(change, access, 'delete', row);
}

/** Restoring a file that is not deleted does nothing, so a repeated request is harmless. */
export async function restoreFile(change: Write, access: Access, id: string) {
  const [file] = await heldFiles(access, [id], 'deleted');
  if (file) {
    const { row, view } = file;
    if ((row.deletedAt ?? 0) <= restorableSince(change.now)) throw notFound('file');
    requireAction(file, 'delete');
    const name = await freeName(change.db, row.folderId, { kind: 'file', id, name: row.name });
    await reviseFile(change, row, { ...labelColumns(name, view.tags), deletedAt: null });
    await note(change, access, 'restore', { id, name });
  }
  return (await requireFile(access, id, 'delete')).view;
}
