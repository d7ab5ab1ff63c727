// Makes the README's pictures from the demo organisation. With --sheets, makes contact sheets of
// every screen instead, to look over for clipped or overlapping text.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import sharp from 'sharp';
import type { SearchResult } from '../contract/browsing';
import { tourAdmin } from '../e2e/admin/tour';
import { tour } from '../e2e/browsing/tour';
import { startBackend, type Backend } from '../e2e/support/backend';
import { launchDevice } from '../e2e/support/device';
import { main } from './lib/commands';

const repository = path.join(__dirname, '..');
const gap = 20;

interface View {
  width: number;
  appearance: string;
  language: string;
  admin?: boolean;
}

const heightFor = (width: number) => (width < 600 ? 760 : width < 900 ? 1100 : 860);

async function fillRecent(backend: Backend) {
  const api = backend.api('editor');
  const hits = await Promise.all(
    ['budget', 'dawn', 'induction'].map((q) => api.call<SearchResult>('GET', `/search?q=${q}`)),
  );
  const at = new Date().toISOString();
  const opened = hits.flatMap(({ files }) => files.map(({ id }) => ({ fileId: id, at })));
  await api.call('POST', '/recent', { opened });
}

/** Each screen's picture, by its name. */
async function photograph({ width, appearance, language, admin }: View, deviceScaleFactor = 1) {
  const words = await readFile(path.join(repository, `src/locales/${language}.json`), 'utf8');
  const backend = await startBackend({ web: true, demo: true });
  const device = await launchDevice(backend.origin, {
    viewport: { width, height: heightFor(width) },
    locale: language,
    reducedMotion: 'reduce',
    deviceScaleFactor,
  });
  const pictures = new Map<string, Buffer>();
  try {
    const { page } = device;
    await fillRecent(backend);
    await page.addInitScript(`localStorage.setItem('satchel-appearance', '${appearance}')`);
    await (admin ? tourAdmin : tour)(page, backend, JSON.parse(words), async (screen) => {
      await page.mouse.move(0, 0);
      // Thumbnails follow their rows.
      await page.waitForTimeout(700);
      pictures.set(screen, await page.screenshot());
    });
    return pictures;
  } finally {
    await device.dispose();
    await backend.dispose();
  }
}

async function writeGrid(
  file: string,
  pictures: (Buffer | undefined)[],
  columns: number,
  width: number,
) {
  const tiles = await Promise.all(
    pictures.map((picture) =>
      sharp(picture).resize({ width }).toBuffer({ resolveWithObject: true }),
    ),
  );
  const [across, down] = [width + gap, (tiles[0]?.info.height ?? 0) + gap];
  await mkdir(path.dirname(file), { recursive: true });
  await sharp({
    create: {
      width: columns * across + gap,
      height: Math.ceil(tiles.length / columns) * down + gap,
      channels: 3,
      background: '#d4d4d8',
    },
  })
    .composite(
      tiles.map(({ data }, index) => ({
        input: data,
        left: gap + (index % columns) * across,
        top: gap + Math.floor(index / columns) * down,
      })),
    )
    .png({ palette: true })
    .toFile(file);
  console.log(file);
}

async function readmePictures() {
  const folder = path.join(repository, 'docs/screenshots');
  const light = await photograph({ width: 375, appearance: 'light', language: 'en' }, 2);
  const dark = await photograph({ width: 375, appearance: 'dark', language: 'en' }, 2);
  const wide = await photograph({ width: 1440, appearance: 'light', language: 'en' });
  const phones = [light.get('home'), light.get('folder'), dark.get('actions'), light.get('viewer')];
  await writeGrid(path.join(folder, 'phone.png'), phones, 4, 420);
  await writeGrid(path.join(folder, 'desktop.png'), [wide.get('viewer')], 1, 1440);
}

main(async () => {
  const options = program
    .option('--sheets <folder>', 'write contact sheets here')
    .option('--admin', 'of Admin policy')
    .option('--widths <pixels...>', 'window widths', ['360', '820', '1440'])
    .option('--appearances <names...>', 'palettes', ['light', 'dark'])
    .option('--languages <tags...>', 'languages', ['en', 'de', 'ja', 'ar'])
    .parse()
    .opts<{
      sheets?: string;
      admin?: boolean;
      widths: string[];
      appearances: string[];
      languages: string[];
    }>();
  if (!options.sheets) return readmePictures();
  for (const width of options.widths.map(Number)) {
    for (const appearance of options.appearances) {
      for (const language of options.languages) {
        const pictures = await photograph({ width, appearance, language, admin: options.admin });
        const file = path.join(options.sheets, `${width}-${appearance}-${language}.png`);
        const columns = width < 600 ? 8 : width < 900 ? 6 : 4;
        await writeGrid(file, [...pictures.values()], columns, Math.min(width, 720));
      }
    }
  }
});
