// A large file is taller than any scroll view can be. So only the blocks near the view are laid
// out, edge to edge, and a drag of the scroll bar past them lands on the block at that fraction.

export interface PlacedBlock {
  index: number;
  /** Null for a block above the others, until its height is known. */
  top: number | null;
}

export interface BlockWindow {
  count: number;
  scrollTop: number;
  viewHeight: number;
  contentHeight: number;
  /** The block from which the others are placed. */
  anchor: { index: number; top: number };
  heights: Record<number, number>;
  placed: PlacedBlock[];
  /** The view is to show the end as soon as the last block is measured. */
  seekingEnd: boolean;
  /** A new object whenever the scroll view must be moved. */
  move: { to: number } | null;
}

export type WindowEvent =
  | { type: 'scrolled'; scrollTop: number }
  | { type: 'resized'; viewHeight: number }
  | { type: 'measured'; index: number; height: number }
  | { type: 'jumped'; fraction: number };

const typicalHeight = 3000;
/** Phones lay out in 32-bit floats, which lose whole pixels well before browsers give up. */
const tallest = 2_000_000;

/** The height set aside for blocks that are not laid out. The nearest get their likely height. */
function roomFor(blocks: number, count: number): number {
  const near = Math.min(blocks, 30);
  return near * typicalHeight + (blocks - near) * Math.min(typicalHeight, tallest / count);
}

function place(window: BlockWindow): BlockWindow {
  const { count, scrollTop, viewHeight, heights } = window;
  let { index, top } = window.anchor;
  while (index < count - 1 && top + (heights[index] ?? Infinity) <= scrollTop) {
    top += heights[index++]!;
  }
  while (top > scrollTop && heights[index - 1] !== undefined) top -= heights[--index]!;

  const placed: PlacedBlock[] = [{ index, top }];
  let [first, ceiling] = [index, top];
  while (first > 0 && ceiling > scrollTop - 2 * viewHeight) {
    const height = heights[first - 1];
    placed.unshift({ index: first - 1, top: height === undefined ? null : ceiling - height });
    if (height === undefined) break;
    [first, ceiling] = [first - 1, ceiling - height];
  }
  let [last, floor] = [index, top + (heights[index] ?? 0)];
  while (last < count - 1 && last in heights && floor < scrollTop + 3 * viewHeight) {
    placed.push({ index: ++last, top: floor });
    floor += heights[last] ?? 0;
  }

  const endKnown = last === count - 1 && last in heights;
  const next: BlockWindow = {
    ...window,
    anchor: { index, top },
    placed,
    heights: Object.fromEntries(
      placed.flatMap(({ index }) => (index in heights ? [[index, heights[index]!]] : [])),
    ),
    contentHeight: endKnown ? floor : Math.max(window.contentHeight, floor + 2 * typicalHeight),
  };

  const outOfRoom = first === 0 ? Math.abs(ceiling) > 1 : ceiling < 1;
  if (outOfRoom) return shift(next, roomFor(first, count) - ceiling);
  if (!endKnown || !window.seekingEnd) return next;
  return moveTo({ ...next, seekingEnd: false }, floor - viewHeight);
}

function moveTo(window: BlockWindow, wanted: number): BlockWindow {
  const to = Math.max(0, wanted);
  return place({ ...window, scrollTop: to, move: { to } });
}

/** Moves the blocks and the view together, so that nothing seems to move. */
function shift(window: BlockWindow, by: number): BlockWindow {
  const anchor = { ...window.anchor, top: window.anchor.top + by };
  const contentHeight = window.contentHeight + by;
  return moveTo({ ...window, anchor, contentHeight }, window.scrollTop + by);
}

function landAt(window: BlockWindow, fraction: number, top: number): BlockWindow {
  const index = Math.round(Math.max(0, Math.min(1, fraction)) * (window.count - 1));
  return { ...window, anchor: { index, top }, seekingEnd: fraction > 0.9999 };
}

export function openWindow(count: number): BlockWindow {
  return place({
    count,
    scrollTop: 0,
    viewHeight: 0,
    contentHeight: roomFor(count, count),
    anchor: { index: 0, top: 0 },
    heights: {},
    placed: [],
    seekingEnd: false,
    move: null,
  });
}

export function followEvent(window: BlockWindow, event: WindowEvent): BlockWindow {
  const { count, viewHeight, contentHeight, heights, placed } = window;
  switch (event.type) {
    case 'resized':
      return place({ ...window, viewHeight: event.viewHeight });
    case 'measured':
      return place({ ...window, heights: { ...heights, [event.index]: event.height } });
    case 'jumped': {
      const whole = roomFor(count, count);
      const top = event.fraction * (whole - typicalHeight);
      return moveTo(landAt({ ...window, contentHeight: whole }, event.fraction, top), top);
    }
    case 'scrolled': {
      const { scrollTop } = event;
      const last = placed.at(-1)!;
      const ceiling = placed.find(({ top }) => top !== null)!.top!;
      const floor = last.top! + (heights[last.index] ?? 0);
      const fraction = scrollTop / Math.max(1, contentHeight - viewHeight);
      const near = scrollTop > ceiling - typicalHeight && scrollTop < floor + typicalHeight;
      const pastEdge =
        (scrollTop <= 0 && placed[0]!.index > 0) || (fraction > 0.9999 && last.index < count - 1);
      const scrolled = { ...window, scrollTop };
      return place(near && !pastEdge ? scrolled : landAt(scrolled, fraction, scrollTop));
    }
  }
}

/** How far through the file the view is, from 0 to 1. */
export function progressOf({ anchor, count, scrollTop, viewHeight, contentHeight }: BlockWindow) {
  return scrollTop + viewHeight >= contentHeight - 2 ? 1 : anchor.index / count;
}
