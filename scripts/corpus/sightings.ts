import { expect as baseExpect, type Locator, type Page } from '@playwright/test';
import { button } from '../../e2e/support/app';
import * as view from '../../e2e/viewers/support/viewer';
import type { Expectation, Sighting } from './expectations';

const { shown, status } = view;
/** Longer than the backend's limit for a conversion. */
const patience = { timeout: 180_000 };
const expect = baseExpect.configure({ timeout: 60_000 });

type Wanted = Pick<Expectation, 'contains' | 'password'>;
type Read = (page: Page, wanted: Wanted) => Promise<Sighting>;

const squeezed = (text: string) => text.normalize('NFC').replace(/\s+/g, '');
const holds = (text: string, wanted = '') => squeezed(text).includes(squeezed(wanted));

const readPages: Read = async (page, { contains }) => {
  await expect(status(page)).toHaveText(/\d+ \/ \d+$/);
  const measure = /\d+$/.exec(await status(page).innerText())![0];
  const first = view.drawnPages(page).first();
  await first.locator('.textLayer .endOfContent').waitFor({ state: 'attached' });
  const text = (await first.textContent()) ?? '';
  const blank = text.trim() !== '' && (await view.inkOn(first)) === 0;
  let found = holds(text, contains);
  if (!found) {
    const count = await view.find(page, contains!);
    await expect(count).toHaveText(/\//);
    found = !(await count.innerText()).startsWith('0');
  }
  return { shows: 'pages', measure, contains: found, fault: blank ? 'blank page' : undefined };
};

const readImage: Read = async (page) => {
  const picture = shown(page, 'viewer-image').locator('img').last();
  const drawn = await picture.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return image.naturalWidth / image.naturalHeight;
  });
  await expect(status(page)).toHaveText(/\d+ × \d+/);
  const [, width, height] = /(\d+) × (\d+)/.exec(await status(page).innerText())!;
  // A large picture may be drawn from a smaller copy, but never from one of another shape.
  const askew = Math.abs(Number(width) / Number(height) / drawn - 1) > 0.02;
  const fault = askew ? 'drawn in another shape' : undefined;
  return { shows: 'image', measure: `${width}x${height}`, contains: false, fault };
};

const readMedia: Read = async (page) => {
  const player = shown(page, 'viewer-media').locator('video, audio');
  const state = () =>
    player.evaluate(({ readyState, duration, videoWidth }: HTMLVideoElement) => ({
      decoded: readyState >= 2,
      duration,
      videoWidth,
    }));
  await expect.poll(state).toMatchObject({ decoded: true });
  const { duration, videoWidth } = await state();
  return { shows: videoWidth ? 'video' : 'audio', measure: duration.toFixed(1), contains: false };
};

/** Walks the folders on screen, and stops in the first that lists the name. */
async function seekEntry(page: Page, name: string): Promise<Locator | null> {
  const file = shown(page, 'archive-file').filter({ hasText: name }).first();
  const folders = shown(page, 'archive-folder');
  await shown(page, 'archive-file').or(folders).first().waitFor();
  if (await file.isVisible()) return file;
  for (const folder of await folders.all()) {
    await folder.click();
    const empty = shown(page, 'viewer-archive').getByText('Nothing is packed here.');
    await shown(page, 'archive-file').or(folders).or(empty).first().waitFor();
    const inside = (await empty.isVisible()) ? null : await seekEntry(page, name);
    if (inside) return inside;
    await view.goBack(page);
  }
  return null;
}

/** Names with no stated encoding are ambiguous, so a user tries the choices. */
async function seekInEachEncoding(page: Page, name: string): Promise<Locator | null> {
  let entry = await seekEntry(page, name);
  if (entry || !(await view.menuRows(page)).includes('Name encoding')) return entry;
  for (let choice = 0, choices = 1; !entry && choice < choices; choice++) {
    await view.chooseFromMenu(page, 'Name encoding');
    await page.getByRole('radio').nth(choice).waitFor();
    choices = await page.getByRole('radio').count();
    await page.getByRole('radio').nth(choice).click();
    await view.chooseFromMenu(page, 'Name encoding');
    await expect(page.getByRole('radio').nth(choice)).toBeChecked();
    await button(page.getByRole('dialog'), 'Close').click();
    entry = await seekEntry(page, name);
  }
  return entry;
}

const readArchive: Read = async (page, { contains, password }) => {
  await expect(status(page)).toHaveText(/\d/);
  const measure = (await status(page).innerText()).replace(/\D/g, '');
  const entry = measure === '0' ? null : await seekInEachEncoding(page, contains ?? '');
  const listed = { shows: 'archive', measure, contains: entry !== null } as const;
  if (!entry) return listed;

  const list = await shown(page, 'viewer-archive').elementHandle();
  await entry.click();
  await list!.waitForElementState('hidden');
  const inner = await look(page, { password });
  // An entry that is itself empty or damaged is no fault of the archive's.
  const failed = inner.shows === 'refused' && !/empty|damaged/.test(inner.measure);
  return { ...listed, fault: failed ? `its entry did not open: ${inner.measure}` : inner.fault };
};

const readText: Read = async (page, { contains }) => {
  const text = shown(page, 'viewer-text');
  await expect(text).not.toHaveJSProperty('textContent', '');
  return { shows: 'text', measure: '', contains: holds(await text.innerText(), contains) };
};

/** The failure page's words, without its heading and button. */
const causeOn = (page: Page) =>
  shown(page, 'viewer-failure').getByRole('heading').locator('+ *').innerText();

const refusal = (cause: string): Sighting => ({
  shows: 'refused',
  measure: cause,
  contains: false,
});

const readers = (page: Page): [Locator, Read][] => [
  [shown(page, 'viewer-failure'), async () => refusal(await causeOn(page))],
  [shown(page, 'viewer-password'), readLocked],
  [view.drawnPages(page), readPages],
  [shown(page, 'viewer-image').locator('img'), readImage],
  [shown(page, 'viewer-media').getByTestId('media-duration'), readMedia],
  [shown(page, 'viewer-archive'), readArchive],
  [shown(page, 'viewer-text'), readText],
  [shown(page, 'viewer-details'), async () => ({ shows: 'details', measure: '', contains: false })],
];

const readLocked: Read = async (page, wanted) => {
  if (!wanted.password) return refusal('It is password-protected, and no password is given.');
  const field = await shown(page, 'viewer-password').elementHandle();
  await view.enterFilePassword(page, wanted.password);
  await field!.waitForElementState('hidden');
  return look(page, { ...wanted, password: undefined });
};

/** Waits for the open Viewer to settle, and says what it shows. */
export async function look(page: Page, wanted: Wanted): Promise<Sighting> {
  const signs = readers(page);
  const any = signs.map(([sign]) => sign).reduce((others, sign) => others.or(sign));
  await any.first().waitFor(patience);
  for (const [sign, read] of signs) {
    if (await sign.first().isVisible()) return read(page, wanted);
  }
  return look(page, wanted);
}
