import { editLimits } from '../../../contract/edit-kinds';
import type { EditableDocument } from '../../../contract/editing';
import { hasPassword } from '../../previews/office/diagnose';
import { withFile } from '../../previews/with-file';
import { isProtected, noSuchField, notEditable, tooLarge } from '../refusals';
import type { EditJob, ReadJob } from './job';
import { openPackage, type OfficeDocument, type OfficePackage } from './office-package';
import { openDocx, openPptx } from './paragraphs';
import { openXlsx } from './workbook';

/** By the name of the main part's root. */
const formats = new Map([
  ['workbook', openXlsx],
  ['document', openDocx],
  ['presentation', openPptx],
]);

async function withDocument<Result>(
  { input, language }: ReadJob,
  task: (document: OfficeDocument, office: OfficePackage) => Promise<Result>,
): Promise<Result> {
  if (await hasPassword(input)) throw isProtected();
  return withFile(input, async (file) => {
    const office = await openPackage(file);
    const open = formats.get(office.main.root.name);
    if (!open) throw notEditable('it is no document, workbook or presentation');
    return task(await open(office, language), office);
  });
}

export function readOffice(job: ReadJob): Promise<EditableDocument> {
  return withDocument(job, async ({ sections }) => {
    if (sections.reduce((sum, { fields }) => sum + fields.length, 0) > editLimits.fields) {
      throw tooLarge(`it has over ${editLimits.fields} paragraphs or cells`);
    }
    return { kind: 'office', sections: sections.filter(({ fields }) => fields.length > 0) };
  });
}

export function editOffice(job: EditJob): Promise<Uint8Array> {
  return withDocument(job, async ({ sections, change }, office) => {
    const open = sections.flatMap(({ fields }) => fields.filter(({ locked }) => !locked));
    const before = new Map(open.map(({ key, text }) => [key, text]));
    const texts = new Map<string, string>();
    for (const [key, typed] of Object.entries(job.edits.texts)) {
      if (!before.has(key)) throw noSuchField(key);
      const text = typed.replace(/\r\n?/g, '\n');
      if (text !== before.get(key)) texts.set(key, text);
    }
    return office.packed(change(texts));
  });
}
