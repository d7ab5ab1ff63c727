import { expect, test } from './fixtures';
import { findPlaintext, newMarker, scanDisk, storedItems } from './plaintext-scan';

test('the scan finds a marker in each kind of storage and encoding', async ({ device, page }) => {
  const markers = {
    local: newMarker(),
    database: newMarker(),
    cache: newMarker(),
    file: newMarker(),
  };
  await page.goto('/manifest.webmanifest');
  await page.evaluate(async ({ local, database, cache, file }) => {
    localStorage.setItem('planted', btoa(`x${local}y`));
    await (await caches.open('planted')).put('/planted', new Response(cache));

    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('deep', { create: true });
    const stream = await (await folder.getFileHandle('planted', { create: true })).createWritable();
    await stream.write(Uint16Array.from(file, (letter) => letter.charCodeAt(0)));
    await stream.close();

    const opening = indexedDB.open('planted');
    opening.onupgradeneeded = () =>
      opening.result
        .createObjectStore('store')
        .put({ bytes: new TextEncoder().encode(database) }, 'key');
    await new Promise((resolve) => (opening.onsuccess = resolve));
  }, markers);

  expect((await storedItems(page, [newMarker()])).filter((item) => item.matches)).toEqual([]);
  expect(await findPlaintext(device, Object.values(markers))).toEqual(
    expect.arrayContaining([
      'localStorage: planted',
      'IndexedDB: planted/store/key',
      `cache: ${device.origin}/planted`,
      'files: deep/planted',
    ]),
  );
  for (const [place, marker] of Object.entries(markers)) {
    expect(await scanDisk(device.profile, [marker]), place).not.toEqual([]);
  }
  expect(await scanDisk(device.profile, [newMarker()])).toEqual([]);
});

test('the guard notes an uncaught error and a request to another origin', async ({
  backend,
  device,
  page,
}) => {
  // The same server under another name is another origin.
  await page.goto(`http://localhost:${backend.port}/manifest.webmanifest`);
  await page.evaluate(() => void setTimeout(() => reportError(new Error('planted'))));

  await expect.poll(() => device.problems.join()).toMatch(/another origin.*Uncaught: .*planted/s);
  device.problems.length = 0;
});
