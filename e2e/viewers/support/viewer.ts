// Reads what the Viewer really shows. Works without Playwright's test runner.
import type { Locator, Page } from '@playwright/test';
import { button } from '../../support/app';

export const viewer = (page: Page) => page.getByTestId('viewer');
export const shown = (page: Page, testId: string) =>
  viewer(page).getByTestId(testId).filter({ visible: true });
export const status = (page: Page) => shown(page, 'viewer-status');
export const pdfPage = (page: Page, number: number) =>
  shown(page, 'viewer-pages').locator(`.page[data-page-number="${number}"]`);
export const drawnPages = (page: Page) =>
  shown(page, 'viewer-pages').locator('.page[data-loaded]:not(.loading)');

export const goBack = (page: Page) => button(viewer(page), 'Back').click();

export async function chooseFromMenu(page: Page, action: string) {
  await shown(page, 'viewer-menu').click();
  await button(page.getByRole('dialog'), action).click();
}

export async function menuRows(page: Page): Promise<string[]> {
  await shown(page, 'viewer-menu').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Close').waitFor();
  const rows = await dialog.getByRole('button').allInnerTexts();
  await button(dialog, 'Close').click();
  // Icons are letters of a font's private area.
  return rows.map((row) => row.replace(/\p{Co}/gu, '').trim()).filter(Boolean);
}

export async function enterFilePassword(page: Page, password: string) {
  await shown(page, 'viewer-password').fill(password);
  await button(viewer(page), 'Open').click();
}

/** How many pixels of a drawn page are not white. */
export function inkOn(drawn: Locator): Promise<number> {
  return drawn
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const { width, height } = canvas;
      const copy = new OffscreenCanvas(width, height).getContext('2d')!;
      copy.drawImage(canvas, 0, 0);
      const pixels = new Uint32Array(copy.getImageData(0, 0, width, height).data.buffer);
      return pixels.filter((pixel) => pixel !== 0xffffffff && pixel !== 0).length;
    });
}

/** Types into Find, and gives its count, such as "1 / 3". */
export async function find(page: Page, query: string): Promise<Locator> {
  await button(viewer(page), 'Find in document').click();
  await viewer(page).getByRole('textbox', { name: 'Find in document' }).fill(query);
  return shown(page, 'viewer-find').getByRole('status');
}
