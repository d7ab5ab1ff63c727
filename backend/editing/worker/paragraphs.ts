// The paragraphs of Word and PowerPoint files, which differ only in how a run is written.
import type { EditableSection } from '../../../contract/editing';
import { isProtected } from '../refusals';
import type { OfficeDocument, OfficePackage } from './office-package';
import { rewriteRuns, textOfRuns, type Run } from './runs';
import { childOf, childrenOf, escaped, isOn, textElement, type XmlNode, type XmlPart } from './xml';

interface Dialect {
  /** The text that this element adds to its paragraph, if it is a run. */
  textOf(node: XmlNode): string | undefined;
  render(node: XmlNode, text: string, source: string): string;
}

const word: Dialect = {
  textOf({ name, text, attributes }) {
    const breaksLine = name === 'br' && (attributes[':type'] ?? 'textWrapping') === 'textWrapping';
    if (breaksLine || name === 'cr') return '\n';
    return { t: text.replace(/[\r\n]/g, ' '), tab: '\t', noBreakHyphen: '\u2011' }[name];
  },
  render({ prefix }, text) {
    const controls: Record<string, string> = { '\t': `<${prefix}tab/>`, '\n': `<${prefix}br/>` };
    const pieces = text.match(/[\t\n]|[^\t\n]+/g) ?? [''];
    return pieces
      .map((piece) => (/^[\t\n]$/.test(piece) ? controls[piece] : textElement(prefix, piece)))
      .join('');
  },
};

const drawing: Dialect = {
  textOf: (node) => ({ r: childOf(node, 't')?.text, br: '\n' })[node.name],
  render(node, text, source) {
    const { prefix } = node;
    const properties = childOf(node, 'rPr');
    const look = properties ? source.slice(properties.start, properties.end) : '';
    const element = (name: string, content: string) =>
      `<${prefix}${name}>${content}</${prefix}${name}>`;
    return text
      .split('\n')
      .map((line) => element('r', look + element('t', escaped(line))))
      .join(element('br', look));
  },
};

interface Paragraph {
  runs: Run[];
  /** Its double in the form for older programs, as a text box has. */
  fallback?: Paragraph;
}

/** Tab stops, and what tracked changes have removed. */
const notText = new Set(['pPr', 'del', 'moveFrom']);

function paragraphsIn(root: XmlNode, dialect: Dialect): Paragraph[] {
  const found: Paragraph[] = [];
  function visit(node: XmlNode, inside?: { paragraph: Paragraph; prefix: string }) {
    if (notText.has(node.name)) return;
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
            rewriteRuns(each, text, (node, piece) => dialect.render(node, piece, part.source)),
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
