import { randomBytes } from 'node:crypto';
import iconv from 'iconv-lite';
import { button, openPath } from '../support/app';
import { expect, test } from '../support/fixtures';
import { browseTo, openNew } from './support/open';
import { chooseFromMenu, goBack, shown, status } from './support/viewer';

const mebibyte = 1024 * 1024;

test('text is shown as it was saved, and markup never runs', async ({ page, backend }) => {
  const markup = '<h1>Menu</h1><img src=x onerror="window.ran=1"><script>window.ran=1</script>';
  const files: [string, Uint8Array | string, string][] = [
    ['Notepad.txt', iconv.encode('Grüße\r\n東京', 'UTF-16LE', { addBOM: true }), 'Grüße 東京'],
    ['Page.html', markup, markup],
    ['Notes.md', '# Plan\n[site](javascript:ran=1)', '# Plan [site](javascript:ran=1)'],
    ['Data.json', '{"größe":1}', '{"größe":1}'],
    ['tool.py', 'print("é")', 'print("é")'],
    ['Empty.txt', '', 'This file is empty.'],
  ];
  await browseTo(page, backend, Object.fromEntries(files));
  for (const [name, , text] of files) {
    await openPath(page, name);
    await expect(shown(page, 'viewer-text')).toContainText(text);
    await goBack(page);
  }
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});

test('a CSV from Excel is a table, and another encoding can be chosen', async ({
  page,
  backend,
}) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Teil ${index};1,00 €`);
  const csv = ['Artikel;Preis', '"Tür;\r\nlinks";12,50 €', ...rows].join('\r\n');
  await browseTo(page, backend, {
    'Preise.csv': iconv.encode(csv, 'Windows-1252'),
    'Meibo.csv': iconv.encode('名前,住所\r\n山田,東京都', 'Shift_JIS'),
  });
  await openPath(page, 'Preise.csv');
  await expect(status(page)).toHaveText(/^5,?002 rows$/);
  const cells = (text: string) => page.getByRole('row').filter({ hasText: text }).getByRole('cell');
  await expect(cells('Tür')).toHaveText(['Tür;\nlinks', '12,50 €']);
  expect(await page.getByRole('row').count()).toBeLessThan(200);
  await chooseFromMenu(page, 'Show as text');
  await expect(shown(page, 'viewer-text')).toContainText('Artikel;Preis');
  await goBack(page);

  await openPath(page, 'Meibo.csv');
  await chooseFromMenu(page, 'Text encoding');
  await page.getByRole('radio', { name: 'Shift_JIS' }).click();
  await expect(cells('山田')).toHaveText(['山田', '東京都']);
});

for (const [shape, filler] of [
  ['of many lines', '2027-01-06 08:00:00 INFO crane 7 is ready\n'],
  ['of one line', 'crane7isready,'],
] as const) {
  test(`a 100 MB log ${shape} opens without being read, and scrolls to its end`, async ({
    page,
    backend,
  }) => {
    const log = Buffer.alloc(100 * mebibyte, filler);
    log.write('FIRST ');
    log.write(' LAST', log.length - 5);
    let fetched = 0;
    page.on('response', (reply) => {
      if (reply.url().includes('/content')) fetched += Number(reply.headers()['content-length']);
    });
    await openNew(page, backend, 'Crane.log', log);
    const text = shown(page, 'viewer-text');
    await expect(text).toContainText('FIRST');

    const atEnd = () => text.evaluate((box) => box.scrollHeight - box.scrollTop - box.clientHeight);
    await text.evaluate((box) => (box.scrollTop = box.scrollHeight / 2));
    await expect(status(page)).toHaveText(/^(49|50)%$/);
    await text.evaluate((box) => (box.scrollTop = box.scrollHeight));
    await expect(text.getByText(/LAST$/)).toBeInViewport();
    await expect.poll(atEnd).toBeLessThan(2);
    await expect(status(page)).toHaveText('100%');
    await button(page, 'Go to the start').click();
    await expect(text.getByText(/^FIRST/)).toBeInViewport();
    await page.keyboard.press('End');
    await expect(text.getByText(/LAST$/)).toBeInViewport();
    expect(fetched).toBeLessThan(16 * mebibyte);
  });
}

test('a file of no known kind gets a page of details', async ({ page, backend }) => {
  const bytes = Buffer.concat([Buffer.from([1, 2, 0, 0, 3]), randomBytes(2043)]);
  await openNew(page, backend, 'Firmware.bin', bytes);
  const details = shown(page, 'viewer-details');
  await expect(details).toContainText('2 KB');
  await expect(details).toContainText('There is no preview for this type of file.');
});
