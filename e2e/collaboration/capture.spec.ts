import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dialog, text } from '../browsing/support';
import {
  button,
  goOffline,
  goOnline,
  openPath,
  row,
  signIn,
  unlock,
  uploadFiles,
} from '../support/app';
import { scanDisk } from '../support/plaintext-scan';
import { scannedPdf } from '../viewers/support/pdfs';
import { drawnPages, goBack, inkOn } from '../viewers/support/viewer';
import { cameraTest as test, expect, matching, radio } from './support';

async function uploadToMyFiles(page) {
  await button(dialog(page), 'My files').click();
  await button(page, 'Upload here').click();
}

test('acceptance check 3: an uploaded 2 MB PDF is listed, drawn, and in Activity', async ({
  page,
  backend,
}) => {
  await signIn(page, backend);
  await button(page, 'Activity').click();
  await expect(text(page, 'No activity yet.')).toBeVisible();
  await button(page, 'Home').click();
  await openPath(page, 'My files');
  const buffer = Buffer.from(await scannedPdf(2, randomBytes));
  await uploadFiles(page, { name: 'Plan.pdf', mimeType: 'application/pdf', buffer });
  await expect(row(page, 'Plan.pdf')).toHaveAccessibleName(/2 MB/);

  await button(page, 'Activity').click();
  await matching(page, /^Plan\.pdf, Uploaded by Test member/).click();
  await expect.poll(() => inkOn(drawnPages(page).first())).toBeGreaterThan(100_000);
  await expect(page).toHaveURL(/\/app\/activity\/files\/[\w-]{36}$/);
  await goBack(page);
  await expect(page).toHaveURL(/\/app\/activity$/);
});

test('acceptance check 4: a 600 MB video is refused before anything is sent', async ({
  page,
  backend,
}) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'satchel-video-'));
  const video = path.join(folder, 'Site tour.mp4');
  await writeFile(video, '');
  await truncate(video, 600 * 2 ** 20);
  await signIn(page, backend);
  await openPath(page, 'My files');
  const sent: string[] = [];
  page.on('request', (request) => sent.push(new URL(request.url()).pathname));
  await uploadFiles(page, video);
  await expect(text(page, 'File exceeds the size limit.')).toBeVisible();
  expect(sent.filter((route) => /^\/(files|uploads)/.test(route))).toEqual([]);
  await rm(folder, { recursive: true });
});

test('acceptance check 7: a photo is sealed at once, outlasts a kill, and is uploaded', async ({
  page,
  device,
  backend,
  api,
  homeFolderId,
}) => {
  const downloads: string[] = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await signIn(page, backend);
  await button(page, 'Capture').click();
  await expect(page.getByText(/needs the camera to take photos/)).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await device.context.grantPermissions(['camera']);
  await button(page, 'Retry').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Upload here')).toBeVisible();
  await goOffline(page, backend);
  await device.context.close();
  // Every JPEG from a canvas starts with this header.
  expect([downloads, await scanDisk(device.profile, ['JFIF\0\x01\x01'])]).toEqual([[], []]);

  const restarted = await device.restart({ offline: true });
  await restarted.goto('/');
  await unlock(restarted);
  await matching(restarted, /^Choose a folder for Photo /).click();
  await uploadToMyFiles(restarted);
  await expect(text(restarted, 'Queued until you are online')).toBeVisible();
  await goOnline(restarted, backend);
  await expect
    .poll(async () => (await api.list(homeFolderId)).files, { timeout: 90_000 })
    .toMatchObject([{ name: expect.stringMatching(/^Photo .*\.jpg$/), mimeType: 'image/jpeg' }]);
});

test('a video needs the microphone too, and plays after its upload', async ({
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['camera']);
  await signIn(page, backend);
  await button(page, 'Capture').click();
  await radio(page, 'Video').click();
  await expect(page.getByText(/needs the microphone/)).toBeVisible();
  await context.grantPermissions(['camera', 'microphone']);
  await button(page, 'Retry').click();
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00:0[0-2]$/);
  await button(page, 'Stop recording').click();
  await uploadToMyFiles(page);
  await openPath(page, 'My files');
  await matching(page, /^Video .*\.(mp4|webm), /).click();
  const video = page.getByTestId('viewer').locator('video');
  await expect
    .poll(() => video.evaluate((each: HTMLVideoElement) => each.videoWidth), { timeout: 120_000 })
    .toBeGreaterThan(0);
});
