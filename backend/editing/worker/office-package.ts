import { zipSync, type Zippable } from 'fflate';
import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { openZip, savedAt, type ZipEntry } from '../../../contract/archive/open-zip';
import { readEntry } from '../../../contract/archive/read-entry';
import { methods, type ZipSource } from '../../../contract/archive/zip-format';
import { editLimits } from '../../../contract/edit-kinds';
import type { EditableSection } from '../../../contract/editing';
import { bytesPerMb } from '../../../contract/protocol';
import { damaged } from '../../previews/refusals';
import { notEditable, tooLarge } from '../refusals';
import { parseXml, spliced, type Splice, type XmlPart } from './xml';

export type OfficePackage = Awaited<ReturnType<typeof openPackage>>;

/** What each of the three formats gives. */
export interface OfficeDocument {
  sections: EditableSection[];
  /** Is given only unlocked fields whose text differs. */
  change(texts: Map<string, string>): [XmlPart, Splice[]][];
}

const earliestZipDate = new Date(1980, 0, 1);

/** An Open Packaging Conventions zip, whose part names ignore case. */
export async function openPackage(source: ZipSource) {
  const zip = await openZip(source);
  const nameOf = ({ nameBytes }: ZipEntry) => new TextDecoder().decode(nameBytes);
  const keyOf = (name: string) => name.replace(/\\/g, '/').toLowerCase();
  const all = Array.from({ length: zip.count }, (_, index) => zip.entry(index));
  const entries = new Map(all.map((entry) => [keyOf(nameOf(entry)), entry]));
  if (all.reduce((sum, { size }) => sum + size, 0) > editLimits.unpackedBytes) {
    throw tooLarge(`it unpacks to over ${editLimits.unpackedBytes / bytesPerMb} MB`);
  }
  const bytesOf = (entry: ZipEntry) => buffer(readEntry(zip, entry, { maxBytes: entry.size }));

  async function part(path: string): Promise<XmlPart> {
    const entry = entries.get(keyOf(path));
    if (!entry) throw damaged('document');
    if (entry.size > editLimits.partBytes) {
      throw tooLarge(`a part has over ${editLimits.partBytes / bytesPerMb} MB`);
    }
    const bytes = await bytesOf(entry);
    const text = bytes.toString();
    if (!bytes.equals(Buffer.from(text))) throw notEditable('a part is not in UTF-8');
    return parseXml(path, text);
  }

  /** The parts that `from` refers to, where `kind` is the last word of the relationship's type. */
  async function links(from: string) {
    const { dir, base } = posix.parse(from);
    const path = posix.join(dir, '_rels', `${base}.rels`);
    const listed = entries.has(keyOf(path)) ? (await part(path)).root.children : [];
    return listed
      .filter(({ attributes }) => attributes.TargetMode !== 'External')
      .map(({ attributes: { Id, Type = '', Target = '' } }) => ({
        id: Id,
        kind: posix.basename(Type),
        path: posix.resolve('/', dir, Target).slice(1),
      }))
      .filter((link) => entries.has(keyOf(link.path)));
  }

  const mainLink = (await links('')).find(({ kind }) => kind === 'officeDocument');
  const main = await part(mainLink?.path ?? '');
  const mainLinks = await links(main.path);

  return {
    main,
    mainLinks,
    part,
    links,
    /** The main part's companion of this kind, if it has one. */
    async companion(wanted: string) {
      const link = mainLinks.find(({ kind }) => kind === wanted);
      return link && part(link.path);
    },
    /** The same parts in the same order, with only these changed. */
    async packed(changes: [XmlPart, Splice[]][]): Promise<Uint8Array> {
      const changed = new Map(
        changes.map(([{ path, source: xml }, splices]) => [keyOf(path), spliced(xml, splices)]),
      );
      const files: Zippable = {};
      for (const [key, entry] of entries) {
        const xml = changed.get(key);
        const level = entry.method === methods.stored ? 0 : 6;
        const mtime = savedAt(entry) ?? earliestZipDate;
        const bytes = xml === undefined ? await bytesOf(entry) : Buffer.from(xml);
        files[nameOf(entry)] = [bytes, { level, mtime }];
      }
      return zipSync(files);
    },
  };
}
