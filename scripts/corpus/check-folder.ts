import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Api } from '../../e2e/support/api';
import * as app from '../../e2e/support/app';
import { startBackend, type Backend } from '../../e2e/support/backend';
import { launchDevice, type Device } from '../../e2e/support/device';
import { showFile } from '../../e2e/viewers/support/open';
import { filesUnder } from '../lib/files';
import { missOf, readExpectations, type Expectation } from './expectations';
import { look } from './sightings';

const folderName = 'Corpus';
const firstLine = (error: unknown) => String((error as Error).message).split('\n')[0]!;

interface Outcome {
  seen: string;
  miss: string | null;
}

const words = ({ seen, miss }: Outcome) => (miss ? `${seen} (${miss})` : seen);

/** Mirrors the folder on the server. Gives each file's id, or why it was refused. */
async function uploadAll(api: Api, folder: string, names: string[]) {
  const folderIds = new Map<string, string>();
  async function folderId(relative: string): Promise<string> {
    if (!folderIds.has(relative)) {
      const made =
        relative === '.'
          ? api.createFolder((await api.me()).homeFolderId, folderName)
          : api.createFolder(await folderId(path.dirname(relative)), path.basename(relative));
      folderIds.set(relative, (await made).id);
    }
    return folderIds.get(relative)!;
  }
  async function upload(name: string) {
    const file = path.join(folder, name);
    const parent = await folderId(path.dirname(name));
    const content = { size: (await stat(file)).size, stream: createReadStream(file) };
    return (await api.upload(parent, path.basename(name), content)).id;
  }
  await folderId('.');
  const uploads = new Map<string, string | Error>();
  for (const name of names) uploads.set(name, await upload(name).catch((error: Error) => error));
  return uploads;
}

async function check(device: Device, id: string, expected?: Expectation): Promise<Outcome> {
  try {
    await showFile(device.page, id);
    const sighting = await look(device.page, expected ?? {});
    const miss = missOf(sighting, expected) ?? device.problems[0] ?? null;
    return { seen: `${sighting.shows} ${sighting.measure}`.trim(), miss };
  } catch (error) {
    // Start afresh, so that one file cannot fail those after it.
    await device.page.goto('/');
    await app.unlock(device.page);
    return { seen: 'nothing', miss: firstLine(error) };
  } finally {
    device.problems.length = 0;
  }
}

/** A browser that has viewed nothing, so that no cache can stand in for the offline copy. */
async function takeOffline(device: Device, backend: Backend) {
  await app.signIn(device.page, backend);
  await app.openPath(device.page, 'My files');
  await app.keepOffline(device.page, folderName, 30 * 60_000);
  await app.goOffline(device.page, backend);
  const page = await device.restart({ offline: true });
  await page.goto('/');
  await app.unlock(page);
}

/** Prints a line for each file, and says whether all were right. */
export async function checkFolder(folder: string): Promise<boolean> {
  const expectations = await readExpectations(folder);
  const keyOf = (name: string) => name.split(path.sep).join('/').normalize('NFC');
  const names = (await filesUnder(folder)).map((file) => path.relative(folder, file)).sort();
  const backend = await startBackend({ web: true });
  const devices: Device[] = [];
  try {
    console.error(`Uploading ${names.length} files…`);
    await backend.api('admin').setPolicy({ maxUploadMb: 100_000 });
    const uploads = await uploadAll(backend.api(), folder, names);

    async function checkOn(device: Device, name: string): Promise<Outcome> {
      const id = uploads.get(name)!;
      if (id instanceof Error) return { seen: 'not uploaded', miss: firstLine(id) };
      return check(device, id, expectations.get(keyOf(name)));
    }
    async function newDevice() {
      devices.push(await launchDevice(backend.origin));
      return devices.at(-1)!;
    }

    console.error('Opening each online…');
    const connected = await newDevice();
    await app.signIn(connected.page, backend);
    const online = new Map<string, Outcome>();
    for (const name of names) {
      online.set(name, await checkOn(connected, name));
      console.error(`  ${online.size}/${names.length} ${name}: ${words(online.get(name)!)}`);
    }
    await connected.context.close();

    console.error('Taking them offline in a new browser, and stopping the server…');
    const cutOff = await newDevice();
    await takeOffline(cutOff, backend);

    const present = new Set(names.map(keyOf));
    const absent = [...expectations.keys()].filter((name) => !present.has(name));
    let misses = absent.length;
    for (const name of names) {
      const [on, off] = [online.get(name)!, await checkOn(cutOff, name)];
      if (on.seen !== off.seen) off.miss ??= 'differs from online';
      const missed = Boolean(on.miss ?? off.miss);
      misses += Number(missed);
      console.log(
        `${missed ? 'MISS' : 'ok'}\t${name}\tonline: ${words(on)}\toffline: ${words(off)}`,
      );
    }
    for (const name of absent) console.log(`MISS\t${name}\tlisted in expected.tsv but not there`);
    console.log(
      `${names.length} files, ${expectations.size} with an expected result: ${misses} missed.`,
    );
    return misses === 0;
  } finally {
    for (const device of devices) await device.dispose();
    await backend.dispose();
  }
}
