import { constants } from 'node:fs';
import { copyFile, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import mime from 'mime';
import { SatchelError } from '../../../contract/errors';
import { bytesPerMb, limits } from '../../../contract/protocol';
import type { Conversion } from '../conversion';
import { createWarmPool } from '../processes/warm-pool';
import { damaged, passwordProtected, toolMissing } from '../refusals';
import type { PreviewSettings } from '../settings';
import { exportOpenXml, exportPdf, rehearse } from './convert';
import { hasPassword } from './diagnose';
import { launchOffice } from './instance';
import { Unreadable } from './uno';

async function checkSize(input: string) {
  if ((await stat(input)).size <= limits.officeBytes) return;
  const limit = `${limits.officeBytes / bytesPerMb} MB`;
  throw new SatchelError('preview_too_large', `Office files over ${limit} get no preview.`);
}

/** The RTF filter loads this field's file whatever the settings say. Renamed, it shows its saved result. */
async function copyRtf(from: string, to: string) {
  const bytes = await readFile(from);
  const field = 'INCLUDEPICTURE';
  for (let at = bytes.indexOf(field); at >= 0; at = bytes.indexOf(field, at + 1)) {
    bytes.write('SKIPPEDPICTURE', at);
  }
  await writeFile(to, bytes);
}

export function createOfficeConverter(settings: PreviewSettings, scratch: string) {
  const { soffice, officeSeconds } = settings;
  const pool =
    soffice === null
      ? null
      : createWarmPool('LibreOffice', ({ spare }) => {
          const office = launchOffice(soffice, scratch);
          return spare ? { ...office, ready: office.ready.then(() => rehearse(office)) } : office;
        });

  async function convert({ input, mimeType, output }: Conversion, write: typeof exportPdf) {
    await checkSize(input);
    if (!pool) throw toolMissing('LibreOffice');
    await pool.run(officeSeconds, async (office) => {
      // A copy, so that nothing is beside it and nothing can write to the stored file.
      const copy = join(office.folder, `document.${mime.getExtension(mimeType) ?? 'doc'}`);
      await (mimeType === 'application/rtf'
        ? copyRtf(input, copy)
        : copyFile(input, copy, constants.COPYFILE_FICLONE));
      try {
        await write(office, copy, output);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        throw (await hasPassword(copy))
          ? passwordProtected('document')
          : damaged('document', error);
      } finally {
        await rm(copy, { force: true });
      }
    });
  }

  return {
    warm: () => pool?.warm(),
    close: async () => pool?.close(),
    toPdf: (job: Conversion) => convert(job, exportPdf).then(() => 'application/pdf'),
    toOpenXml: (job: Conversion) => convert(job, exportOpenXml),
  };
}
