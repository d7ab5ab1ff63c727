// These run in the preview worker, since they parse what users upload.
import { writeFile } from 'node:fs/promises';
import { editKindOf } from '../../../contract/edit-kinds';
import { notEditable } from '../refusals';
import { annotatePdf, readPdf } from './annotations';
import type { EditJob, ReadJob } from './job';
import { editOffice, readOffice } from './office';
import { editText, readText } from './text';

const editors = {
  text: { read: readText, edit: editText },
  office: { read: readOffice, edit: editOffice },
  pdf: { read: readPdf, edit: annotatePdf },
};

function editorOf(mimeType: string) {
  const kind = editKindOf(mimeType);
  if (!kind || kind === 'copy') throw notEditable(`there is no editor for ${mimeType}`);
  return editors[kind];
}

export async function readEditable(job: ReadJob): Promise<string> {
  await writeFile(job.output, JSON.stringify(await editorOf(job.mimeType).read(job)));
  return 'application/json';
}

export async function applyEdits(job: EditJob): Promise<string> {
  await writeFile(job.output, await editorOf(job.mimeType).edit(job));
  return job.mimeType;
}
