// Reading and changing a version's bytes. The work is done by the confined processes of previews.
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { editKindOf } from '../../contract/edit-kinds';
import type { EditableDocument } from '../../contract/editing';
import { hasCode } from '../../contract/errors';
import { kindOf } from '../../contract/file-kinds';
import { extensionOf, maxNameLength } from '../../contract/names';
import type { Content } from '../files/records';
import type { Conversion } from '../previews/conversion';
import type { Previews } from '../previews/service';
import { isProtected, notEditable, tooLarge } from './refusals';
import type { EditJob } from './worker/job';

const modernExtensions: Record<string, string> = { spreadsheet: 'xlsx', presentation: 'pptx' };

/** `minutes.doc` gives `minutes.docx`. */
export function nameOfCopy(name: string, mimeType: string): string {
  const stem = extensionOf(name) ? name.slice(0, name.lastIndexOf('.')) : name;
  const extension = `.${modernExtensions[kindOf(mimeType)] ?? 'docx'}`;
  return [...stem].slice(0, maxNameLength - extension.length).join('') + extension;
}

/** The same causes, in words about editing. */
function reworded(error: unknown): never {
  if (hasCode(error, 'file_password_protected')) throw isProtected();
  if (
    hasCode(error, 'preview_too_heavy', 'preview_failed', 'preview_timed_out', 'preview_too_large')
  ) {
    throw tooLarge('it needs too much time or memory');
  }
  throw hasCode(error, 'preview_unsupported')
    ? notEditable('its packing is unknown', error)
    : error;
}

export type Documents = ReturnType<typeof createDocuments>;

export function createDocuments({ originalOf, withScratch, converters }: Previews) {
  /** Has `make` write a file from the content, and lends that to `use`. */
  function derive<Result>(
    content: Content,
    make: (job: Conversion) => Promise<unknown>,
    use: (path: string) => Promise<Result>,
  ): Promise<Result> {
    return withScratch(async (folder) => {
      const output = join(folder, 'output');
      const { mimeType, withPath } = originalOf(content);
      await withPath((input) => make({ input, mimeType, output })).catch(reworded);
      return use(output);
    });
  }

  return {
    async read(userId: string, content: Content, name: string, language: string) {
      const kind = editKindOf(content.mimeType);
      if (!kind) throw notEditable(`there is no editor for ${content.mimeType}`);
      if (kind === 'copy') return { kind, name: nameOfCopy(name, content.mimeType) };
      return derive(
        content,
        (job) => converters.inWorker(userId, 'readEditable', { ...job, language }),
        async (path): Promise<EditableDocument> => JSON.parse(await readFile(path, 'utf8')),
      );
    },

    edit: <Result>(
      userId: string,
      content: Content,
      changes: Omit<EditJob, keyof Conversion>,
      store: (bytes: AsyncIterable<Uint8Array>) => Promise<Result>,
    ) =>
      derive(
        content,
        (job) =>
          editKindOf(content.mimeType) === 'copy'
            ? converters.toOpenXml(userId, job)
            : converters.inWorker(userId, 'applyEdits', { ...job, ...changes }),
        (path) => store(createReadStream(path)),
      ),

    pagePicture: (userId: string, content: Content, page: number) =>
      derive(
        content,
        (job) => converters.inWorker(userId, 'pdfPage', { ...job, page }),
        (path) => readFile(path),
      ),
  };
}
