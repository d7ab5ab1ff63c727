import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** Writes res/xml/<name>.xml. */
export const withXmlResource: ConfigPlugin<{ name: string; xml: string }> = (
  config,
  { name, xml },
) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(
        path.join(folder, `${name}.xml`),
        `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
      );
      return mod;
    },
  ]);

export const withApplication: ConfigPlugin<
  (application: AndroidConfig.Manifest.ManifestApplication) => void
> = (config, edit) =>
  withAndroidManifest(config, (mod) => {
    edit(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
