import { madeLongVideo, madeSound, madeVideo } from '../../testing/made-media';
import { button, goOffline, goOnline, openPath, unlock, untilInstalled } from '../support/app';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { expect, failure, test } from './support/my-files';
import { goBack, status } from './support/viewer';

const player = (page) => page.getByTestId('viewer-media').locator('video');
const read = (page, property) => player(page).evaluate((video, key) => video[key], property);
const playsPast = (page, seconds) =>
  expect.poll(() => read(page, 'currentTime')).toBeGreaterThan(seconds);

for (const place of ['show', 'showOffline'] as const) {
  test(`each format plays, itself or as a rendition (${place})`, async ({
    page,
    show,
    showOffline,
  }) => {
    const videos = {
      'a.mp4': madeVideo('mp4', 3),
      'a.webm': madeVideo('webm', 3, '-c:v libvpx -deadline realtime'),
      'a.avi': madeVideo('avi', 3, '-c:v mpeg4'),
      'only-sound-would-play.mov': madeVideo('mov', 3, '-c:v prores -c:a aac'),
      'video-named.mp3': madeVideo('mp4', 3),
    };
    const sounds = {
      'a.mp3': madeSound('mp3', 3),
      'a.wav': madeSound('wav', 3),
      'a.wma': madeSound('wma', 3, '-b:a 32k'),
      'sound-only.webm': madeSound('webm', 3),
    };
    await { show, showOffline }[place]({ ...videos, ...sounds });
    for (const name of [...Object.keys(videos), ...Object.keys(sounds)]) {
      await openPath(page, name);
      await expect(status(page), name).toContainText('0:03');
      await playsPast(page, 0);
      expect(await read(page, 'videoWidth'), name).toBe(name in videos ? 320 : 0);
      await goBack(page);
    }
  });
}

test('a long video seeks without being read whole, and resumes', async ({ page, show }) => {
  const film = await madeLongVideo();
  await show({ 'long.mp4': film });
  let fetched = 0;
  page.on('response', (reply) => {
    if (reply.url().includes('/content')) fetched += Number(reply.headers()['content-length']);
  });
  await openPath(page, 'long.mp4');
  await playsPast(page, 0);
  await page.keyboard.press('k');
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width / 2, y: 20 } });
  await expect(slider).toHaveAttribute('aria-valuetext', /^(4:5|5:0)\d of 10:00$/);
  await expect(player(page)).toHaveJSProperty('seeking', false);
  expect(fetched).toBeGreaterThan(0);
  expect(fetched).toBeLessThan(film.length / 3);

  await goBack(page);
  await openPath(page, 'long.mp4');
  await playsPast(page, 290);
});

test('keys and buttons work, and the controls fade only during play', async ({ page, show }) => {
  await show({ 'a.mp4': madeLongVideo() });
  await openPath(page, 'a.mp4');
  const controls = page.getByTestId('media-controls');
  await expect(controls).toHaveCSS('opacity', '0');
  await page.keyboard.press('k');
  await expect(controls).toHaveCSS('opacity', '1');
  await expect(player(page)).toHaveJSProperty('paused', true);
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowRight');
  await button(page, 'Forward 10 seconds').click();
  await expect(player(page)).toHaveJSProperty('currentTime', 20);
  await button(page, 'Speed 1×').click();
  await expect(player(page)).toHaveJSProperty('playbackRate', 1.25);
  await button(page, 'Mute').click();
  await expect(player(page)).toHaveJSProperty('muted', true);
  await button(page, 'Play').click();
  await playsPast(page, 20);
});

test('the browser offers no way to take the video out', async ({ page, device, show }) => {
  const marker = newMarker();
  await page.setViewportSize({ width: 1280, height: 800 });
  await show({ 'a.mp4': madeLongVideo(marker) });
  await openPath(page, 'a.mp4');
  await playsPast(page, 0);
  await page.keyboard.press('k');
  await expect(player(page)).toHaveJSProperty('controls', false);
  await expect(player(page)).toHaveJSProperty('disablePictureInPicture', true);
  await expect(player(page)).toHaveCSS('pointer-events', 'none');

  await button(page, 'Full screen').click();
  await expect.poll(async () => (await player(page).boundingBox())!.x).toBe(0);
  expect(await page.getByTestId('viewer-watermark').boundingBox()).toEqual(
    await player(page).boundingBox(),
  );
  const onTop = () => document.elementFromPoint(20, 400)?.closest('#viewer-pane') !== null;
  expect(await page.evaluate(onTop)).toBe(true);
  await button(page, 'Leave full screen').click();

  const url = await read(page, 'src');
  const ask = (tab) =>
    tab.evaluate(async (address) => {
      const reply = await fetch(address, { headers: { range: 'bytes=0-9' } });
      return [reply.status, reply.headers.get('cache-control')];
    }, url);
  expect(await ask(page)).toEqual([206, 'no-store']);
  const other = await device.context.newPage();
  await expect(other.goto(url)).rejects.toThrow('ERR_HTTP_RESPONSE_CODE_FAILURE');
  await other.close();
  await goBack(page);
  expect(await ask(page)).toEqual([404, 'no-store']);
  expect(await findPlaintext(device, [marker])).toEqual([]);
});

test('it plays after a hard reload, and after the worker is stopped', async ({ page, show }) => {
  await show({ 'long.mp4': madeLongVideo() });
  await untilInstalled(page);
  const session = await page.context().newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    session.send('Page.reload', { ignoreCache: true }),
  ]);
  await unlock(page);
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
  await openPath(page, 'long.mp4');
  await playsPast(page, 0);
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.stopAllWorkers');
  await player(page).evaluate((video) => (video.currentTime = 400));
  await playsPast(page, 400.5);
});

test('with the server gone it says so, and goes on once it is back', async ({
  page,
  backend,
  show,
}) => {
  await show({ 'long.mp4': madeLongVideo() });
  await openPath(page, 'long.mp4');
  await playsPast(page, 0);
  await goOffline(page, backend);
  await player(page).evaluate((video) => (video.currentTime = 400));
  await expect(failure(page)).toContainText('not available offline');
  await goOnline(page, backend);
  await playsPast(page, 400);
});

test('a file that cannot be played says why', async ({ page, show }) => {
  const whole = await madeVideo('mp4', 3);
  await show({ 'cut.mp4': whole.subarray(0, whole.length / 2), 'empty.mp3': '' });
  await openPath(page, 'cut.mp4');
  await expect(failure(page)).toContainText('damaged');
  await goBack(page);
  await openPath(page, 'empty.mp3');
  await expect(failure(page)).toContainText('empty');
});
