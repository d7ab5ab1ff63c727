// The paragraphs of Word and PowerPoint files.
import type { EditableSection } from '../../../contract/editing';
import { isProtected } from '../refusals';
import { drawing, word, type Dialect } from './dialects';
import type { OfficeDocument, OfficePackage } from './office-package';
import { rewriteRuns, textOfRuns, type Run } from './runs';
import { childOf, childrenOf, isOn, type XmlNode, type XmlPart } from './xml';

interface Paragraph {
  runs: Run[];
  /** Its double in the form for older programs, as a text box has. */
  fallback?: Paragraph;
}

/** Tab stops, and what tracked changes have removed. */
const notText = new Set(['pPr', 'del', 'moveFrom']);

/** The blank that a table's cell or a new document is. Other empty paragraphs only make space. */
function blankOf(node: XmlNode): XmlNode | undefined {
  if (node.name !== 'tc' && node.name !== 'body') return undefined;
  const merge = childOf(childOf(node, 'tcPr'), 'vMerge');
  const { hMerge, vMerge } = node.attributes;
  if ((merge && merge.attributes[':val'] !== 'restart') || isOn(hMerge ?? vMerge)) return undefined;
  const [only, other] = childrenOf(childOf(node, 'txBody') ?? node, 'p');
  const isBlank = only?.children.every(({ name }) => /^(pPr|endParaRPr|bookmark.*)$/.test(name));
  return isBlank && !other && !childOf(node, 'tbl') ? only : undefined;
}

function filled(blank: XmlNode, runs: string, source: string): string {
  if (blank.innerStart === blank.end) {
    return `${source.slice(blank.start, blank.end - 2)}>${runs}</${blank.prefix}p>`;
  }
  const at = childOf(blank, 'endParaRPr')?.start ?? blank.innerEnd;
  return source.slice(blank.start, at) + runs + source.slice(at, blank.end);
}

function paragraphsIn(root: XmlNode, dialect: Dialect): Paragraph[] {
  const found: Paragraph[] = [];
  function visit(node: XmlNode, inside?: { paragraph: Paragraph; prefix: string }) {
    if (notText.has(node.name)) return;
    const blank = blankOf(node);
    if (blank) return void found.push({ runs: [{ node: blank, text: '' }] });
    if (node.name === 'AlternateContent') {
      const [chosen = [], doubles] = node.children.map((form) => paragraphsIn(form, dialect));
      chosen.forEach((each, index) => found.push({ ...each, fallback: doubles?.[index] }));
      return;
    }
    // An equation has runs too, under another prefix.
    const text = node.prefix === inside?.prefix ? dialect.textOf(node) : undefined;
    if (typeof text === 'string') return void inside?.paragraph.runs.push({ node, text });
    const next = node.name === 'p' ? { paragraph: { runs: [] }, prefix: node.prefix } : inside;
    if (next && next !== inside) found.push(next.paragraph);
    for (const child of node.children) visit(child, next);
  }
  visit(root);
  return found.filter(({ runs }) => runs.length > 0);
}

type Place = Omit<EditableSection, 'fields'> & { part: XmlPart };

function documentOf(places: Place[], dialect: Dialect): OfficeDocument {
  const keyed = places.map((place) => ({
    ...place,
    paragraphs: paragraphsIn(place.part.root, dialect).map((paragraph, index) => ({
      ...paragraph,
      key: `${place.part.path}#${index + 1}`,
    })),
  }));
  return {
    sections: keyed.map(({ kind, name, paragraphs }) => ({
      kind,
      name,
      fields: paragraphs.map(({ key, runs }) => ({ key, text: textOfRuns(runs) })),
    })),
    change: (texts) =>
      keyed.map(({ part, paragraphs }) => [
        part,
        paragraphs.flatMap(({ key, runs, fallback }) => {
          const text = texts.get(key);
          if (text === undefined) return [];
          const doubled = fallback && textOfRuns(fallback.runs) === textOfRuns(runs);
          return (doubled ? [runs, fallback.runs] : [runs]).flatMap((each) =>
            rewriteRuns(each, text, (node, piece) =>
              node.name === 'p'
                ? filled(node, dialect.firstRuns(node, piece, part.source), part.source)
                : dialect.render(node, piece, part.source),
            ),
          );
        }),
      ]),
  };
}

const margins = [
  ['header', 'header'],
  ['footer', 'footer'],
  ['footnotes', 'notes'],
  ['endnotes', 'notes'],
] as const;

export async function openDocx(office: OfficePackage): Promise<OfficeDocument> {
  const rule = childOf((await office.companion('settings'))?.root, 'documentProtection');
  if (isOn(rule?.attributes[':enforcement']) && rule?.attributes[':edit'] !== 'none') {
    throw isProtected();
  }
  const places: Place[] = [{ kind: 'body', name: '', part: office.main }];
  for (const [linked, kind] of margins) {
    const paths = office.mainLinks.filter((link) => link.kind === linked).map(({ path }) => path);
    for (const path of new Set(paths))
      places.push({ kind, name: '', part: await office.part(path) });
  }
  return documentOf(places, word);
}

export async function openPptx(office: OfficePackage): Promise<OfficeDocument> {
  if (childOf(office.main.root, 'modifyVerifier')) throw isProtected();
  const places: Place[] = [];
  for (const { attributes } of childrenOf(childOf(office.main.root, 'sldIdLst'), 'sldId')) {
    const link = office.mainLinks.find(({ id }) => id === attributes[':id']);
    const name = String(places.length + 1);
    if (link) places.push({ kind: 'slide', name, part: await office.part(link.path) });
  }
  return documentOf(places, drawing);
}
