import { truncate, writeFile } from 'node:fs/promises';
import { bytesPerMb } from '../../contract/protocol';
import * as app from '../support/app';
import { findPlaintext, newMarker, storedItems } from '../support/plaintext-scan';
import { goBack, pdfPage, status } from '../viewers/support/viewer';
import { administer, expect, expectToRead, pdfSaying, sealedRecords, test } from './steps';

const { button, heading, openPath, row, signIn } = app;

test('acceptance check 1: a fresh install signs in to an empty Home as a compliant device', async ({
  page,
  backend,
}) => {
  await signIn(page, backend);

  for (const [view, empty] of Object.entries({
    Recent: 'Files you open appear here.',
    Favourites: 'Mark a file or folder as a favourite',
    'Shared with me': 'Files that colleagues share with you appear here.',
    Offline: 'Make files or folders available offline',
    New: 'Files that colleagues add or change appear here.',
  })) {
    await page.getByRole('tab', { name: view }).click();
    await expect(page.getByText(empty)).toBeVisible();
  }
  const { record } = await administer(backend);
  expect(await record()).toMatchObject({ compliance: 'compliant', serial: null });
});

test('a PDF is uploaded, read, kept, and read again with no server, leaving no plaintext', async ({
  page,
  backend,
  device,
}) => {
  const [inName, inBody] = [newMarker(), newMarker()];
  const name = `Manual ${inName}.pdf`;
  // The page's text is compressed inside the PDF, so the marker also stands in its raw bytes.
  const buffer = Buffer.concat([await pdfSaying(inBody, 3), Buffer.from(`\n% ${inBody}\n`)]);
  async function read() {
    await openPath(page, name);
    await expect(status(page)).toContainText('1 / 3');
    for (const number of [1, 2, 3]) {
      await pdfPage(page, number).evaluate((element) => element.scrollIntoView());
      await expect(pdfPage(page, number)).toContainText(inBody);
    }
    await pdfPage(page, 1).evaluate((element) => element.scrollIntoView());
    await expect(status(page)).toContainText('1 / 3');
    await goBack(page);
  }

  await signIn(page, backend);
  await openPath(page, 'My files');
  await app.uploadFiles(page, { name, mimeType: 'application/pdf', buffer });
  await expect(button(page, `Actions for ${name}`)).toBeVisible();
  await read();
  await app.keepOffline(page, name);

  await app.untilInstalled(page);
  await backend.stop();
  await page.reload();
  await app.unlock(page);
  await read();

  expect(await sealedRecords(page, 'offline')).not.toEqual([]);
  const cached = (await storedItems(page)).filter(({ place }) => place.startsWith('cache:'));
  expect(cached.filter(({ place }) => /:\d+\/(auth|files|folders|org|me)\b/.test(place))).toEqual(
    [],
  );
  expect(await findPlaintext(device, [inName, inBody])).toEqual([]);
});

test('viewing, searching, renaming and a kill leave no plaintext', async ({
  page,
  backend,
  device,
  api,
  homeFolderId,
}) => {
  const markers = [newMarker(), newMarker(), newMarker(), newMarker()] as const;
  const [inFolder, inName, inBody, typed] = markers;
  const folder = await api.createFolder(homeFolderId, inFolder);
  await api.upload(folder.id, `${inName}.txt`, inBody);
  await signIn(page, backend);
  await page.getByRole('searchbox', { name: 'Search files' }).fill(inName);
  await expectToRead(page, `${inName}.txt`, inBody);
  await app.chooseAction(page, `${inName}.txt`, 'Rename');
  await page.getByRole('dialog').getByRole('textbox').fill(`${typed}.txt`);
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('searchbox', { name: 'Search files' }).fill(typed);
  await expect(row(page, `${typed}.txt`)).toBeVisible();
  await app.untilInstalled(page);

  await device.kill();
  await (await device.restart()).goto('/');
  await expect(app.passcodeField(device.page)).toBeVisible();
  const secrets = [app.testPasscode, backend.accounts.member.password];
  expect(await findPlaintext(device, [...markers, ...secrets])).toEqual([]);
});

test('an unknown code and a wrong password are refused, and the right ones then work', async ({
  page,
  backend,
}) => {
  await page.goto('/');
  await app.enterOrganisation(page, 'nobody');
  await expect(page.getByText('Organisation not found.')).toBeVisible();
  await app.enterOrganisation(page, ` ${backend.organisation.toUpperCase()} `);
  await button(page, 'Sign in').click();

  await app.enterCredentials(page, { ...backend.accounts.member, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await app.enterCredentials(page, backend.accounts.member);
  await app.setPasscode(page);
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a bad name and an oversize file are refused, and nothing is sent', async ({
  page,
  backend,
  api,
  homeFolderId,
}, info) => {
  const video = info.outputPath('Site tour.mp4');
  await writeFile(video, '');
  await truncate(video, 600 * bytesPerMb);
  await signIn(page, backend);
  await openPath(page, 'My files');
  const sent: string[] = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' && /\/(files|folders)/.test(request.url()))
      sent.push(request.url());
  });

  await app.uploadFiles(page, video);
  await expect(page.getByText('File exceeds the size limit.')).toBeVisible();
  await app.uploadFiles(page, {
    name: 'why?.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('x'),
  });
  await expect(page.getByText('A name cannot contain')).toBeVisible();

  await button(page, 'New folder').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill('2027/Q1');
  await button(dialog, 'Create').click();
  await expect(dialog).toContainText('A name cannot contain');
  await expect(dialog.getByRole('textbox')).toHaveValue('2027/Q1');

  expect(sent).toEqual([]);
  expect(await api.list(homeFolderId)).toMatchObject({ files: [], folders: [] });
});
