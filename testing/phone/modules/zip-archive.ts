// react-native-zip-archive, on real files.
import * as zipJs from '@zip.js/zip.js/index-native.cjs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const ErrorCodes = { WRONG_PASSWORD: 'ERR_WRONG_PASSWORD', UNZIP: 'ERR_UNZIP' };

export async function unzipWithPassword(source: string, target: string, password: string) {
  try {
    const reader = new zipJs.Uint8ArrayReader(new Uint8Array(await readFile(source)));
    for (const entry of await new zipJs.ZipReader(reader).getEntries()) {
      if (entry.directory) continue;
      const options = { password, useWebWorkers: false };
      const bytes = await entry.getData(new zipJs.Uint8ArrayWriter(), options);
      await writeFile(path.join(target, entry.filename), bytes);
    }
    return target;
  } catch (error) {
    const wrong = (error as Error).message === zipJs.ERR_INVALID_PASSWORD;
    throw Object.assign(error as Error, {
      code: wrong ? ErrorCodes.WRONG_PASSWORD : ErrorCodes.UNZIP,
    });
  }
}
