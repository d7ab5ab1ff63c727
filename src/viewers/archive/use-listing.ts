import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { entryPaths, unstatedNames } from '../../../contract/archive/entry-paths';
import { folderTree } from '../../../contract/archive/folder-tree';
import { openZip } from '../../../contract/archive/open-zip';
import type { ViewedDocument, ViewerFrame } from '../types';
import { useLoaded } from '../use-loaded';
import { nameDecoder, usualEncoding, type NameEncoding } from './name-encodings';

/** A zip's folder tree, with its names read in the chosen encoding or else the likely one. */
export function useListing(document: ViewedDocument, frame: ViewerFrame) {
  const { language } = useTranslation().i18n;
  const [chosen, chooseEncoding] = useState<NameEncoding | null>(null);

  const open = useCallback(async () => {
    const zip = await openZip(await document.part('content'), document.depth);
    return { zip, names: unstatedNames(zip) };
  }, [document]);
  const opened = useLoaded(frame, open);

  const list = useCallback(async () => {
    if (!opened) return null;
    const { zip, names } = opened;
    const encoding = chosen ?? (names === 'legacy' ? usualEncoding(language) : 'utf-8');
    const tree = folderTree(entryPaths(zip, await nameDecoder(encoding)));
    return { zip, ...tree, encoding: names === 'none' ? null : encoding };
  }, [opened, chosen, language]);

  return { listing: useLoaded(frame, list), chooseEncoding };
}
