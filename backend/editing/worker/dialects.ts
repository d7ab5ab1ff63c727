// Word and PowerPoint differ only in how the runs of a paragraph are written.
import { childOf, escaped, textElement, type XmlNode } from './xml';

export interface Dialect {
  /** The text that this element adds to its paragraph, if it is a run. */
  textOf(node: XmlNode): string | undefined;
  render(node: XmlNode, text: string, source: string): string;
  /** The runs for a paragraph that has none. */
  firstRuns(paragraph: XmlNode, text: string, source: string): string;
}

export const word: Dialect = {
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
  firstRuns(paragraph, text, source) {
    const { prefix } = paragraph;
    const ofMark = childOf(childOf(paragraph, 'pPr'), 'rPr')?.children ?? [];
    const look = ofMark.filter(({ name }) => !/^(ins|del|move.*|rPrChange)$/.test(name));
    const properties = look.map(({ start, end }) => source.slice(start, end)).join('');
    const content = `<${prefix}rPr>${properties}</${prefix}rPr>${word.render(paragraph, text, source)}`;
    return `<${prefix}r>${content}</${prefix}r>`;
  },
};

export const drawing: Dialect = {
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
  firstRuns: (...paragraph) => drawing.render(...paragraph),
};
