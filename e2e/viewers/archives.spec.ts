import iconv from 'iconv-lite';
import { sampleDocx, samplePicture, sampleZip } from '../../backend/demo/samples';
import { crowdedZip, handmadeZip } from '../../testing/handmade-zip';
import { madeSound, madeVideo, madeZip } from '../../testing/made-media';
import { button, openPath, row } from '../support/app';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { expect, failure, test } from './support/my-files';
import { enterFilePassword, goBack, status } from './support/viewer';

const entries = (page) => page.getByTestId(/^archive-(file|folder)$/).filter({ visible: true });
const entry = (page, name) => entries(page).filter({ has: page.getByText(name, { exact: true }) });
const shows = (page, text) =>
  expect(page.getByTestId('viewer').getByText(text).first()).toBeVisible();
const letter = (text) => sampleDocx('Letter', [{ heading: 'Terms', paragraphs: [text] }]);

for (const place of ['show', 'showOffline'] as const) {
  test(`entries open in their viewers and stay sealed (${place})`, async ({
    page,
    device,
    show,
    showOffline,
  }) => {
    const marker = newMarker();
    await { show, showOffline }[place]({
      'pack.zip': sampleZip({
        'pack/letter': await letter('Payment within thirty days'),
        'pack/photo.txt': await samplePicture(300, 200).png().toBuffer(),
        'pack/film.avi': await madeVideo('avi', 3, '-c:v mpeg4'),
        'pack/inner.zip': sampleZip({ [`${marker}.txt`]: `${marker} inside` }),
        '__MACOSX/pack/._letter': 'hidden',
      }),
    });
    await openPath(page, 'pack.zip');
    await expect(status(page)).toContainText('4 files');
    await expect(entries(page)).toHaveCount(1);
    await entry(page, 'pack').click();
    await entry(page, 'letter').click();
    await shows(page, 'Payment within thirty days');
    for (const [name, shown] of [
      ['photo.txt', '300 × 200'],
      ['film.avi', '0:03'],
      ['inner.zip', '1 file'],
    ]) {
      await goBack(page);
      await entry(page, name).click();
      await expect(status(page)).toContainText(shown);
    }
    await entry(page, `${marker}.txt`).click();
    await shows(page, `${marker} inside`);
    expect(await findPlaintext(device, [marker])).toEqual([]);
  });
}

test("the browser's Back leaves an entry, then a folder, then the archive", async ({
  page,
  show,
}) => {
  await show({ 'pack.zip': sampleZip({ 'notes/a.txt': 'inside the entry' }) });
  await openPath(page, 'pack.zip');
  await entry(page, 'notes').click();
  await entry(page, 'a.txt').click();
  await shows(page, 'inside the entry');
  const address = page.url();

  for (const name of ['a.txt', 'notes']) {
    await page.evaluate(() => history.back());
    await expect(entry(page, name)).toBeVisible();
    await expect(page).toHaveURL(address);
  }
  await page.evaluate(() => history.back());
  await expect(page.getByTestId('viewer')).toBeHidden();
  await expect(row(page, 'pack.zip')).toBeVisible();
});

test('a password is asked for once, also offline', async ({ page, showOffline }) => {
  const inside = { 'a.txt': 'first secret', 'b.mp3': await madeSound('mp3', 3) };
  const zips = {
    'aes.zip': madeZip(inside, { password: 'sésame' }),
    'classic.zip': madeZip(inside, { password: 'sésame', zipCrypto: true }),
  };
  await showOffline(zips);
  for (const name of Object.keys(zips)) {
    await openPath(page, name);
    await entry(page, 'a.txt').click();
    await enterFilePassword(page, 'sesame');
    await shows(page, 'Wrong password.');
    await enterFilePassword(page, 'sésame');
    await shows(page, 'first secret');
    await goBack(page);
    await entry(page, 'b.mp3').click();
    await expect(status(page)).toContainText('0:03');
    await goBack(page);
    await goBack(page);
  }
});

test('an Office entry behind a password gets its preview', async ({ page, show }) => {
  await show({ 'a.zip': madeZip({ 'a.docx': await letter('Sealed bid') }, { password: 'x' }) });
  await openPath(page, 'a.zip');
  await entry(page, 'a.docx').click();
  await enterFilePassword(page, 'x');
  await shows(page, 'Sealed bid');
});

test('a Deflate64 entry opens', async ({ page, show }) => {
  // One uncompressed block, which both kinds of Deflate write alike.
  const stored = Buffer.from('\x01\x05\x00\xfa\xffhello', 'latin1');
  await show({ 'a.zip': handmadeZip([{ name: 'a.txt', content: 'hello', method: 9, stored }]) });
  await openPath(page, 'a.zip');
  await entry(page, 'a.txt').click();
  await shows(page, 'hello');
});

test('legacy names follow the language, then the choice', async ({ page, showOffline }) => {
  const named = (name, encoding) => handmadeZip([{ name: iconv.encode(name, encoding) }]);
  await showOffline({ 'dos.zip': named('Größe.txt', 'cp437'), 'jp.zip': named('表.txt', 'sjis') });
  await openPath(page, 'dos.zip');
  await expect(entry(page, 'Größe.txt')).toBeVisible();
  await goBack(page);
  await openPath(page, 'jp.zip');
  await expect(entries(page)).toHaveCount(1);
  await page.getByTestId('viewer-menu').click();
  await button(page, 'Name encoding').click();
  await page.getByRole('radio', { name: 'Shift JIS' }).click();
  await expect(entry(page, '表.txt')).toBeVisible();
});

test('a zip or entry that cannot be opened says why', async ({ page, backend, show }) => {
  await backend.api('admin').setPolicy({ maxUploadMb: 40 });
  const nest = (depth) => sampleZip(depth ? { 'in.zip': nest(depth - 1) } : { 'a.txt': 'deep' });
  await show({
    'cut.zip': nest(1).subarray(0, -10),
    'crowd.zip': crowdedZip(500_001),
    'deep.zip': nest(3),
    'odd.zip': handmadeZip([
      { name: 'bomb.txt', content: Buffer.alloc(41 << 20) },
      { name: 'liar.txt', content: Buffer.alloc(41 << 20), statedSize: 9 },
      { name: 'fine.txt', content: 'still opens' },
    ]),
  });
  for (const [name, cause] of [
    ['cut.zip', 'damaged'],
    ['crowd.zip', '500,000'],
  ]) {
    await openPath(page, name);
    await expect(failure(page)).toContainText(cause);
    await goBack(page);
  }
  await openPath(page, 'odd.zip');
  for (const [name, cause] of [
    ['bomb.txt', 'size limit'],
    ['liar.txt', 'damaged'],
  ]) {
    await entry(page, name).click();
    await expect(entry(page, name)).toContainText(cause);
  }
  await entry(page, 'fine.txt').click();
  await shows(page, 'still opens');
  await goBack(page);
  await goBack(page);
  await openPath(page, 'deep.zip');
  for (let depth = 1; depth <= 3; depth++) {
    await expect(page.getByTestId('viewer-archive')).toHaveCount(depth);
    await entry(page, 'in.zip').click();
  }
  await expect(failure(page)).toContainText('3 deep');
});
