import { diffWordsWithSpace } from 'diff';
import { replacing, type Splice, type XmlNode } from './xml';

/** A stretch of a paragraph that has one formatting. */
export interface Run {
  node: XmlNode;
  text: string;
}

export const textOfRuns = (runs: Run[]) => runs.map(({ text }) => text).join('');

/**
 * Shares new text among the runs. Words that stay keep their run, and a new word joins the run of
 * the word that it replaces or follows. Only runs whose text differs are written again.
 */
export function rewriteRuns(
  runs: Run[],
  text: string,
  render: (node: XmlNode, text: string) => string,
): Splice[] {
  const owners = runs.flatMap((run, index) => Array<number>(run.text.length).fill(index));
  const texts = runs.map(() => '');
  let at = 0;
  let heir = owners[0] ?? 0;
  for (const { value, added, removed } of diffWordsWithSpace(textOfRuns(runs), text)) {
    if (added) {
      texts[heir] += value;
    } else if (removed) {
      heir = owners[at]!;
      at += value.length;
    } else {
      for (const unit of value.split('')) texts[(heir = owners[at++]!)] += unit;
    }
  }
  return runs.flatMap(({ node, text: before }, index) =>
    texts[index] === before ? [] : replacing(node, render(node, texts[index]!)),
  );
}
