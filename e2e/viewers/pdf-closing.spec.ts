import { openPath } from '../support/app';
import { expect, test } from '../support/fixtures';
import { browseTo } from './support/open';
import { chapters } from './support/pdfs';
import * as view from './support/viewer';

/** Delays `heldAction` on its way to pdf.js's worker until the document of that size is closed. */
function holdUntilClosed(size) {
  const post = Worker.prototype.postMessage;
  const held = new Map();
  Worker.prototype.postMessage = function (...sent) {
    const [{ action, data, sourceName }] = sent;
    if (action === 'GetDocRequest' && data.data.length === size) held.set(data.docId, []);
    const late = held.get(sourceName);
    if (late && action === globalThis.heldAction) return void (globalThis.isHeld = late.push(sent));
    if (action !== 'Terminate' || !late?.length) return post.apply(this, sent);
    for (const message of late) post.apply(this, message);
    this.addEventListener('message', () => post.apply(this, sent), { once: true });
  };
}

test('closing a PDF at any step of its opening raises no error', async ({ page, backend }) => {
  const pdf = await chapters(3, 'Wear a helmet.');
  await browseTo(page, backend, { 'Manual.pdf': pdf });
  await page.evaluate(holdUntilClosed, pdf.length);
  for (const action of ['GetPage', 'GetOptionalContentConfig', 'GetMetadata', 'GetOperatorList']) {
    await page.evaluate(`heldAction = '${action}'; isHeld = 0`);
    await openPath(page, 'Manual.pdf');
    await expect.poll(() => page.evaluate('isHeld')).toBeTruthy();
    await view.goBack(page);
    await expect(view.viewer(page)).toBeHidden();
  }
  await page.evaluate('heldAction = null');
  await openPath(page, 'Manual.pdf');
  await expect(view.drawnPages(page).first()).toBeVisible();
});
