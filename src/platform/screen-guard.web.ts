import type { ScreenGuard } from './screen-guard-types';

function addStyle(textContent: string, media: string) {
  const style = Object.assign(document.createElement('style'), { textContent, media });
  return document.head.appendChild(style);
}

const screenRules = `
  [data-guard] :is(img, canvas, video) { -webkit-touch-callout: none; }
  [data-guard=no-copy], [data-guard=no-copy] :not(input, textarea) {
    -webkit-user-select: none !important;
    user-select: none !important;
  }`;
const printRules = `
  body > :not([data-print-sheet]) { display: none !important; }
  body:not(:has(> [data-print-sheet]))::before { content: attr(data-print-notice); }`;

/** It stays, since each change of the screen's rules makes the browser style the page anew. */
let screenStyle: HTMLStyleElement | undefined;

const shortcuts: Record<string, 'print' | 'openIn'> = { p: 'print', s: 'openIn' };

const within = ({ target }: Event, selector: string) =>
  target instanceof Element && target.closest(selector) !== null;

/** The letter on the key, or on a Cyrillic or Arabic layout the one at its place. */
const letterOf = ({ key, code }: KeyboardEvent) =>
  (/^[a-z]$/i.test(key) ? key : code.replace('Key', '')).toLowerCase();

export const screenGuard: ScreenGuard = {
  blocksScreenshots: false,
  guard(view, rules) {
    const pane = view as unknown as HTMLElement;
    screenStyle ??= addStyle(screenRules, 'screen');
    const printStyle = addStyle(printRules, 'print');
    document.body.dataset.printNotice = rules.printNotice;
    pane.dataset.guard = rules.copy ? 'copy' : 'no-copy';
    const selection = document.getSelection();
    // Not `containsNode`, which lays the page out first.
    const range = selection?.rangeCount ? selection.getRangeAt(0) : null;
    if (!rules.copy && range?.intersectsNode(pane)) selection?.removeAllRanges();

    const guarding = new AbortController();
    const first = { capture: true, signal: guarding.signal };
    const stop = (event: Event) => {
      event.preventDefault();
      event.stopImmediatePropagation();
    };

    const inOwnField = (event: Event) =>
      within(event, 'input, textarea') && (rules.copy || !rules.fieldsHoldDocument);

    function guardClipboard(event: Event) {
      if (rules.copy || inOwnField(event)) return;
      stop(event);
      rules.onCopyRefused();
    }

    // A menu or a drag can save a picture, which takes more than the right to copy.
    function guardPointer(event: Event) {
      const onText = selection?.isCollapsed === false && !within(event, 'img, canvas, video, a');
      const allowed = rules.copy && (rules.openIn || onText);
      if (!allowed && !inOwnField(event)) event.preventDefault();
    }

    function guardShortcuts(event: KeyboardEvent) {
      if (!(event.ctrlKey || event.metaKey) || event.getModifierState('AltGraph')) return;
      const action = shortcuts[letterOf(event)];
      if (!action) return;
      stop(event);
      rules.onShortcut(action);
    }

    window.addEventListener('copy', guardClipboard, first);
    window.addEventListener('cut', guardClipboard, first);
    window.addEventListener('keydown', guardShortcuts, first);
    pane.addEventListener('contextmenu', guardPointer, first);
    pane.addEventListener('dragstart', guardPointer, first);
    return () => {
      guarding.abort();
      printStyle.remove();
    };
  },
};
