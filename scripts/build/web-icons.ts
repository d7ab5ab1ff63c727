import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { filesUnder } from '../lib/files';
import { projectFolder } from '../lib/paths';
import { digest } from './store';

/** The icons that the web manifest names. */
export async function addAppIcons(webFolder: string): Promise<void> {
  await mkdir(path.join(webFolder, 'icons'));
  for (const size of [192, 512]) {
    await sharp(path.join(projectFolder, 'assets/images/icon.png'))
      .resize(size)
      .png({ palette: true })
      .toFile(path.join(webFolder, `icons/icon-${size}.png`));
  }
}

/** Cuts Ionicons down to the glyphs whose names stand in quotes somewhere in the sources. */
export async function subsetIconFont(webFolder: string, sources: string[]): Promise<void> {
  const files = await filesUnder(webFolder);
  const font = files.find((file) => /Ionicons\.\w+\.ttf$/.test(file));
  if (!font) throw new Error('The export holds no Ionicons font.');

  const code = await Promise.all(
    sources.filter((file) => /\.tsx?$/.test(file)).map((file) => readFile(file, 'utf8')),
  );
  const quoted = new Set(code.join().match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
  const used = Object.entries(glyphs)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => codePoint);
  const subset = await subsetFont(await readFile(font), String.fromCodePoint(...used));

  // Browsers keep these files for good, so different glyphs need a different name.
  const name = `Ionicons.${digest([subset])}.ttf`;
  await writeFile(path.join(path.dirname(font), name), subset);
  await rm(font);
  for (const bundle of files.filter((file) => file.endsWith('.js'))) {
    await writeFile(bundle, (await readFile(bundle, 'utf8')).replaceAll(path.basename(font), name));
  }
}
