import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';

const macOffice = '/Applications/LibreOffice.app/Contents/MacOS';

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** `chosen` is the operator's path for it. With one, nowhere else is searched. */
export function findProgram(name: string, chosen?: string): string | null {
  const folders = [...(process.env.PATH ?? '').split(delimiter), macOffice];
  return (
    (chosen ? [chosen] : folders.map((folder) => join(folder, name))).find(isExecutable) ?? null
  );
}
