import type { Page } from '@playwright/test';
import { samplePdf, sampleXlsx } from '../../backend/demo/samples';
import { wideViewport } from '../browsing/support';
import { button, openPath, signIn, unlock } from '../support/app';
import { launchDevice } from '../support/device';
import { expect, test } from '../support/fixtures';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { pdfPage, viewer } from '../viewers/support/viewer';
import { histories, teamFile } from './support';

const editor = (page: Page) => page.getByTestId('editor');
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function view(page: Page, backend, name: string, first, ...later) {
  const file = await teamFile(backend, name, first, ...later);
  await signIn(page, backend);
  await openPath(page, 'My files', 'Team', name);
  return file;
}

test('acceptance check 9: the second to save version 3 is offered keep both or overwrite', async ({
  page,
  backend,
  api,
}) => {
  const file = await view(page, backend, 'Plan.txt', 'one', 'two', 'three\r\n');
  const other = await launchDevice(backend.origin);
  try {
    await signIn(other.page, backend, 'editor');
    await openPath(other.page, 'Team', 'Plan.txt');
    for (const choice of ['Overwrite', 'Keep both']) {
      for (const [each, text] of [
        [page, 'mine'],
        [other.page, 'theirs'],
      ] as const) {
        await button(each, 'Edit').click();
        await field(each, 'Text').fill(`${text} ${choice}\n`);
      }
      await button(other.page, 'Save').click();
      await expect(viewer(other.page)).toContainText(`theirs ${choice}`);
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toContainText(/Keep both.*Overwrite/);
      await button(page, choice).click();
      await expect(viewer(page)).toContainText(`mine ${choice}`);
    }
  } finally {
    await other.dispose();
  }
  await expect(viewer(page).getByRole('heading')).toHaveText('Plan (conflict).txt');
  const later = ['theirs Keep both', 'mine Overwrite', 'theirs Overwrite', 'three'];
  expect(await histories(api, file.folderId)).toEqual({
    'Plan.txt': [...later.map((text) => `${text}\r\n`), 'two', 'one'],
    'Plan (conflict).txt': ['mine Keep both\r\n'],
  });
});

test('each line of a text has its own direction, without the slow dir=auto', async ({
  page,
  backend,
}) => {
  await view(page, backend, 'Plan.txt', 'Hello!\nمرحبا!');
  await button(page, 'Edit').click();
  await expect(field(page, 'Text')).toHaveCSS('unicode-bidi', 'plaintext');
  await expect(field(page, 'Text')).not.toHaveAttribute('dir');
});

test('typed text is sealed, outlasts a failed save and a reload, and goes only when asked', async ({
  page,
  device,
  backend,
}) => {
  const marker = newMarker();
  await view(page, backend, 'Plan.txt', 'one');
  await button(page, 'Edit').click();
  await field(page, 'Text').fill(marker);
  await backend.stop();
  await page.keyboard.press('ControlOrMeta+s');
  await expect(editor(page).getByRole('alert')).toContainText('Cannot reach the server');
  await button(editor(page), 'Back').click();
  await button(page, 'Keep for later').click();

  await backend.start();
  await page.reload();
  await unlock(page);
  await button(viewer(page), 'Continue').click();
  await expect(field(page, 'Text')).toHaveValue(marker);
  expect(await findPlaintext(device, [marker])).toEqual([]);

  const again = await device.restart();
  await again.goto('/');
  await unlock(again);
  await openPath(again, 'My files', 'Team', 'Plan.txt');
  await button(again, 'Edit').click();
  await expect(field(again, 'Text')).toHaveValue(marker);
  await again.keyboard.press('Escape');
  await button(again, 'Discard').click();
  await button(again, 'Edit').click();
  await expect(field(again, 'Text')).toHaveValue('one');
});

test('the editor follows the copy policy, and closes when access ends', async ({
  page,
  backend,
  api,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const file = await teamFile(backend, 'Plan.txt', 'Wear a helmet');
  const share = await api.share(file.id, (await backend.api('admin').me()).id, {
    permission: 'edit',
  });
  await signIn(page, backend, 'admin');
  await page.getByRole('tab', { name: 'Shared with me' }).click();
  await openPath(page, 'Plan.txt');
  await button(page, 'Edit').click();
  async function clipboardAfter(key: string) {
    await page.evaluate(() => navigator.clipboard.writeText('untouched'));
    await field(page, 'Text').press('ControlOrMeta+a');
    await page.keyboard.press(`ControlOrMeta+${key}`);
    return page.evaluate(() => navigator.clipboard.readText());
  }
  expect([await clipboardAfter('c'), await clipboardAfter('x')]).toEqual([
    'untouched',
    'untouched',
  ]);
  await expect(editor(page).getByTestId('viewer-watermark')).toBeVisible();
  await backend.api('admin').setPolicy({ allowCopy: true });
  await expect.poll(() => clipboardAfter('c')).toBe('Wear a helmet');

  await field(page, 'Text').fill('Wear boots');
  await api.call('DELETE', `/shares/${share.id}`);
  await expect(viewer(page)).toContainText('no longer have access');
  await expect(editor(page)).toBeHidden();

  await button(viewer(page), 'Back').click();
  await button(page, 'Discard · Plan.txt').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Plan.txt')).toHaveCount(0);
});

test('a cell typed into shows in the preview as it was typed', async ({ page, backend }) => {
  const rows = [
    ['Item', 'Count'],
    ['Bolts', 4],
    ['Total', '=B2*3'],
  ];
  await view(page, backend, 'Stock.xlsx', sampleXlsx({ Stock: rows }));
  await button(page, 'Edit').click();
  await expect(field(page, 'B3 · Read-only')).not.toBeEditable();
  await field(page, 'B2').fill('111');
  await page.setViewportSize(wideViewport);
  await expect(page.getByRole('region', { name: 'Viewer' }).getByTestId('editor')).toBeVisible();
  await field(page, 'Find in document').fill('bolts');
  await expect(field(page, 'B2')).toBeHidden();
  await field(page, 'A2').fill('=Nuts');
  await button(page, 'Save').click();
  await expect(pdfPage(page, 1)).toContainText(/=Nuts\s*111\s*Total\s*333/);
});

test('a note, a highlight and a pen stroke become annotations of a new version', async ({
  page,
  backend,
}) => {
  const sections = ['Map', 'Key'].map((heading) => ({ heading, paragraphs: ['Gate'] }));
  await view(page, backend, 'Site.pdf', await samplePdf('Site', sections));
  await button(page, 'Edit').click();
  async function draw(tool: string, y: number) {
    await button(page, tool).click();
    await page.getByTestId('annotation-page').hover({ position: { x: 50, y } });
    const box = (await page.getByTestId('annotation-page').boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(box.x + 200, box.y + y, { steps: 4 });
    await page.mouse.up();
  }
  await button(page, 'Next page').click();
  await draw('Pen', 100);
  await button(page, 'Undo').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Previous page').click();
  await draw('Pen', 200);
  await draw('Highlight', 130);
  await draw('Note', 250);
  await field(page, 'Text of the note').fill('<b>Check</b> this');
  await button(page, 'Save').click();

  for (const kind of ['ink', 'highlight', 'text']) {
    await expect(pdfPage(page, 1).locator(`.${kind}Annotation`)).toHaveCount(1);
  }
  await pdfPage(page, 1).locator('.textAnnotation').click();
  await expect(pdfPage(page, 1).getByText('<b>Check</b> this')).toBeVisible();
});

test('a version is viewed, restored and replaced', async ({ page, backend, api }) => {
  const file = await view(page, backend, 'Plan.txt', 'first draft', 'second draft');
  await button(page, 'Versions').click();
  await page.getByRole('button', { name: /^Version 1/ }).click();
  await expect(viewer(page)).toContainText('first draft');
  await button(viewer(page), 'Open').click();
  await expect(viewer(page)).toContainText('second draft');
  await button(page, 'Versions').click();
  await button(page, 'Restore version 1').click();
  await expect(viewer(page)).toContainText('first draft');

  await button(page, 'Versions').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Upload a new version').click();
  const chooser = await choosing;
  await backend.api('editor').uploadVersion({ id: file.id, version: 3 }, 'theirs');
  await chooser.setFiles({
    name: 'Other.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('mine'),
  });
  await button(page, 'Cancel').click();
  await button(page.getByRole('dialog'), 'Retry upload of Plan.txt').click();
  await button(page, 'Overwrite').click();
  await expect(page.getByRole('button', { name: /^Version 5 · Current/ })).toBeVisible();
  expect(await histories(api, file.folderId)).toEqual({
    'Plan.txt': ['mine', 'theirs', 'first draft', 'second draft', 'first draft'],
  });
});
