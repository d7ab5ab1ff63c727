import type { Mark, Point } from '../../../contract/editing';

/** About a line of body text, as a fraction of the page's height. */
const lineHeight = 0.02;
const shortestHighlight = 0.005;

export const onPage = (share: number) => Math.round(Math.min(1, Math.max(0, share)) * 1e4) / 1e4;

/** What a tool makes of the path of a finger or a pointer, if anything. */
export function markOf(kind: Mark['kind'], page: number, path: Point[]): Mark | null {
  const [from, to] = [path[0], path.at(-1)];
  if (!from || !to) return null;
  if (kind === 'pen') return { kind, page, points: path };
  if (kind === 'note') return { kind, page, at: to, text: '' };
  if (Math.abs(to[0] - from[0]) < shortestHighlight) return null;
  if (Math.abs(to[1] - from[1]) >= lineHeight) return { kind, page, from, to };
  // A stroke along a line covers that line.
  const middle = (from[1] + to[1]) / 2;
  const [top, bottom] = [onPage(middle - lineHeight / 2), onPage(middle + lineHeight / 2)];
  return { kind, page, from: [from[0], top], to: [to[0], bottom] };
}
