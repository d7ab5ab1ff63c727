// XML that remembers where each element is, so that a change leaves all other characters alone.
import { SaxesParser } from 'saxes';
import { damaged } from '../../previews/refusals';
import { cannotHold } from '../refusals';

export interface XmlNode {
  /** Without its prefix. */
  name: string;
  /** With its colon, or empty. */
  prefix: string;
  /** By local name, which follows a colon if the attribute has a prefix. */
  attributes: Record<string, string | undefined>;
  children: XmlNode[];
  text: string;
  start: number;
  /** The content lies between these. Both are `end` if the tag closes itself. */
  innerStart: number;
  innerEnd: number;
  end: number;
}

export interface XmlPart {
  path: string;
  source: string;
  root: XmlNode;
}

export interface Splice {
  start: number;
  end: number;
  xml: string;
}

/** As in libxml2, so that no walk of the tree can run out of stack. */
const deepest = 256;

export function parseXml(path: string, source: string): XmlPart {
  const parser = new SaxesParser();
  const open: XmlNode[] = [];
  let root: XmlNode | undefined;
  const tagStart = () => source.lastIndexOf('<', parser.position - 1);
  parser.on('opentag', (tag) => {
    if (open.length >= deepest) parser.fail('elements nest too deeply');
    const at = parser.position;
    const split = tag.name.indexOf(':') + 1;
    const attributes = Object.entries(tag.attributes).map(([name, value]) => [
      name.replace(/^[^:]*:/, ':'),
      value,
    ]);
    const node: XmlNode = {
      name: tag.name.slice(split),
      prefix: tag.name.slice(0, split),
      attributes: Object.fromEntries(attributes),
      children: [],
      text: '',
      start: tagStart(),
      innerStart: at,
      innerEnd: at,
      end: at,
    };
    root ??= node;
    open.at(-1)?.children.push(node);
    open.push(node);
  });
  parser.on('closetag', ({ isSelfClosing }) => {
    const node = open.pop()!;
    if (!isSelfClosing) Object.assign(node, { innerEnd: tagStart(), end: parser.position });
  });
  const addText = (text: string) => void (open.length > 0 && (open.at(-1)!.text += text));
  parser.on('text', addText);
  parser.on('cdata', addText);
  try {
    parser.write(source).close();
  } catch (error) {
    throw damaged('document', error);
  }
  return { path, source, root: root! };
}

export const childOf = (node: XmlNode | undefined, name: string) =>
  node?.children.find((child) => child.name === name);

export const childrenOf = (node: XmlNode | undefined, name: string) =>
  node?.children.filter((child) => child.name === name) ?? [];

export const isOn = (value: string | undefined) => /^(1|true|on)$/.test(value ?? '');

export const replacing = ({ start, end }: XmlNode, xml: string): Splice => ({ start, end, xml });

/** The source from `from` to `to`, changed. Splices must not overlap. */
export function spliced(source: string, splices: Splice[], from = 0, to = source.length): string {
  let result = '';
  let at = from;
  for (const { start, end, xml } of splices.toSorted(
    (a, b) => a.start - b.start || a.end - b.end,
  )) {
    result += source.slice(at, start) + xml;
    at = end;
  }
  return result + source.slice(at, to);
}

export function escaped(text: string): string {
  if (!text.isWellFormed() || /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/.test(text)) {
    throw cannotHold('an Office file');
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export const textElement = (prefix: string, text: string) =>
  `<${prefix}t xml:space="preserve">${escaped(text)}</${prefix}t>`;
