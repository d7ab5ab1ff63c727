import fc from 'fast-check';
import { followEvent, openWindow, progressOf } from '../block-window';

const viewHeight = 800;

/** Stands for the scroll view: it measures what is placed, and cannot scroll past its content. */
function scrollView(count, heightOf) {
  let window = openWindow(count);
  function send(event) {
    window = followEvent(window, event);
    const waiting = window.placed.find(({ index }) => !(index in window.heights));
    const furthest = Math.max(0, window.contentHeight - viewHeight);
    if (waiting) send({ type: 'measured', index: waiting.index, height: heightOf(waiting.index) });
    else if (window.scrollTop > furthest) send({ type: 'scrolled', scrollTop: furthest });
  }
  send({ type: 'resized', viewHeight });
  const scrollTo = (to) => {
    const scrollTop = Math.max(0, Math.min(to, window.contentHeight - viewHeight));
    send({ type: 'scrolled', scrollTop });
  };
  return {
    send,
    window: () => window,
    scrollBy: (distance) => scrollTo(window.scrollTop + distance),
    dragTo: (fraction) => scrollTo(fraction * (window.contentHeight - viewHeight)),
    /** Where the view's top would be if every block were laid out. */
    offset() {
      let above = 0;
      for (let index = 0; index < window.anchor.index; index++) above += heightOf(index);
      return above + window.scrollTop - window.anchor.top;
    },
    total: () => Array.from({ length: count }, (_, at) => heightOf(at)).reduce((a, b) => a + b),
  };
}

const file = fc.record({
  count: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constant(12_800)),
  heights: fc.array(fc.integer({ min: 100, max: 20_000 }), { minLength: 1, maxLength: 5 }),
});
const gesture = fc.oneof(
  fc.record({ drag: fc.integer({ min: 0, max: 100 }) }),
  fc.record({
    scroll: fc.integer({ min: -700, max: 700 }),
    times: fc.integer({ min: 1, max: 40 }),
  }),
);

test('scrolling never skips or repeats, and both ends are always within reach', () => {
  fc.assert(
    fc.property(
      file,
      fc.array(gesture, { maxLength: 8 }),
      fc.boolean(),
      (made, gestures, byKey) => {
        const view = scrollView(made.count, (index) => made.heights[index % made.heights.length]);
        const end = Math.max(0, view.total() - viewHeight);
        for (const { drag, scroll, times = 0 } of gestures) {
          if (drag !== undefined) view.dragTo(drag / 100);
          for (let time = 0; time < times; time++) {
            const wanted = Math.max(0, Math.min(view.offset() + scroll, end));
            view.scrollBy(scroll);
            expect(view.offset()).toBeCloseTo(wanted, -0.5);
          }
          expect(view.window().placed.length).toBeLessThan(50);
          expect(view.window().contentHeight).toBeLessThan(4_000_000);
        }
        const go = (fraction) =>
          byKey ? view.send({ type: 'jumped', fraction }) : view.dragTo(fraction);
        go(1);
        expect(view.offset()).toBeCloseTo(end, -0.5);
        expect(progressOf(view.window())).toBe(1);
        go(0);
        expect(view.offset()).toBeCloseTo(0, -0.5);
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});

test('the middle of the scroll bar is the middle of the file', () => {
  const view = scrollView(12_800, () => 5000);
  view.dragTo(0.5);
  expect(progressOf(view.window())).toBeCloseTo(0.5, 2);
});
