import { startBackend } from '../../../e2e/support/backend';
import { launchSignedIn } from '../../../testing/app';
import { handmadeZip } from '../../../testing/handmade-zip';
import {
  h264,
  madeImage,
  madeSound,
  madeVideo,
  madeZip,
  pngStating,
} from '../../../testing/made-media';
import { phone } from '../../../testing/phone';

const marker = 'mark5f0c1e9a77d3';
let backend;
// The gesture helpers load the testing library, which would add hooks in the middle of a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

beforeAll(async () => {
  backend = await startBackend();
  const api = backend.api();
  const { homeFolderId } = await api.me();
  const files = {
    'film.mp4': madeVideo('mp4', 60, `${h264} -metadata title=${marker}`),
    'vp8.webm': madeVideo('webm', 3, '-c:v libvpx -deadline realtime'),
    'silent.webm': madeVideo('webm', 3, '-an -c:v libvpx -deadline realtime'),
    'memo.wma': madeSound('wma', 3, '-b:a 32k'),
    'huge.png': pngStating(20_000, 12_501),
    'photo 1.jpg': madeImage('jpg', '1200x800'),
    'photo 2.tiff': madeImage('tiff', '300x200'),
    'locked.zip': madeZip({ 'in/note.txt': `${marker} inside` }, { password: 'sésame' }),
    'plain.zip': madeImage('png', '64x48').then((content) =>
      handmadeZip([{ name: Buffer.from('Gr\x94\xe1e.txt', 'latin1'), content }]),
    ),
  };
  for (const [name, content] of Object.entries(files)) {
    await api.upload(homeFolderId, name, await content);
  }
}, 600_000);
afterAll(() => backend.dispose());

async function inMyFiles() {
  const app = await launchSignedIn(backend);
  // Without a screen reader the controls fade after three seconds of play, and take no press.
  require('react-native').AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await app.open('My files');
  // The launch loaded the fakes afresh.
  const { players } = require('../../../testing/phone/modules/players');
  const { listening } = require('../../../testing/phone/modules/tcp-socket');
  const player = () => [...players.live][0];
  const playerIs = (state) => app.waitFor(() => expect(player()).toMatchObject(state));
  return { ...app, players, player, playerIs, listening };
}

test('a video plays offline, privately, and keeps its place', async () => {
  const app = await inMyFiles();
  await app.keepOffline('film.mp4');
  phone.setAirplaneMode(true);
  await app.open('film.mp4');
  await app.playerIs({
    playing: true,
    source: {
      uri: expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/\w{32}$/),
      useCaching: false,
    },
    allowsExternalPlayback: false,
    showNowPlayingNotification: false,
    preservesPitch: true,
  });
  expect(app.screen.getByTestId('video-view').props).toMatchObject({
    allowsPictureInPicture: false,
    allowsVideoFrameAnalysis: false,
    nativeControls: false,
  });
  await app.press('Pause');
  await app.control('Play');
  await app.press('Speed 1×');
  await app.press('Forward 10 seconds');
  await app.playerIs({ playing: false, rate: 1.25, currentTime: 10 });
  expect(phone.findInStorage(marker)).toEqual([]);

  const first = app.player();
  phone.toBackground();
  expect(app.listening()).toEqual([]);
  phone.toForeground();
  await app.waitFor(() => expect(app.players.live.has(first)).toBe(false));
  await app.playerIs({ playing: false, rate: 1.25, currentTime: 10 });

  await app.press('Back');
  await app.waitFor(() => expect(app.listening()).toEqual([]));
  await app.open('film.mp4');
  await app.playerIs({ playing: true, currentTime: 10 });
  await app.container.lock();
  await app.waitFor(() => expect([app.listening(), app.player()]).toEqual([[], undefined]));
});

test('what the phone cannot decode plays as a rendition', async () => {
  const app = await inMyFiles();
  app.players.lacking.add('vp8');
  for (const name of ['vp8.webm', 'memo.wma']) {
    await app.open(name);
    await app.playerIs({ playing: true, codecs: expect.arrayContaining(['aac']) });
    expect(app.screen.getByTestId('media-duration').props.children).toBe('0:03');
    await app.press('Back');
    await app.waitFor(() => expect(app.player()).toBeUndefined());
  }
});

test('a silent video that the phone cannot decode plays as a rendition', async () => {
  const app = await inMyFiles();
  app.players.lacking.add('vp8');
  await app.open('silent.webm');
  await app.playerIs({ playing: true, codecs: ['h264'] });
});

test('an image shows from memory, zooms, and swipes to the next', async () => {
  const app = await inMyFiles();
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  await app.open('photo 1.jpg');
  await app.sees(/1200 × 800/);
  const moves = [0, 0, -90, -150].map((translationX) => ({ translationX, numberOfPointers: 1 }));
  fireGestureHandler(getByGestureTestId('image-drag'), moves);
  await app.sees(/300 × 200/);
  await app.press('Previous image');
  await app.sees(/1200 × 800/);
  const layout = { width: 300, height: 600 };
  app.fireEvent(app.screen.getByTestId('image-stage'), 'layout', { nativeEvent: { layout } });
  const drawnWidth = () => app.screen.getByTestId('image-drawn').props.style.width;
  await app.waitFor(() => expect(drawnWidth()).toBe(300));
  const pinch = (scale) =>
    fireGestureHandler(getByGestureTestId('image-pinch'), [{ scale: 1 }, { scale: 1 }, { scale }]);
  pinch(2);
  await app.waitFor(() => expect(drawnWidth()).toBe(600));
  pinch(0.1);
  await app.waitFor(() => expect(drawnWidth()).toBe(300));
  expect(phone.handedOverFiles()).toEqual([]);

  await app.press('Back');
  await app.open('huge.png');
  await app.sees(/250 megapixels/);
});

test('zip entries open offline, by content, and a password leaves no plaintext', async () => {
  const app = await inMyFiles();
  await app.keepOffline('locked.zip');
  await app.keepOffline('plain.zip');
  phone.setAirplaneMode(true);
  await app.open('plain.zip');
  await app.press(/^Größe\.txt/);
  await app.sees(/64 × 48/);
  await app.press('Back');
  await app.press('Back');

  await app.open('locked.zip');
  await app.press(/^in\b/);
  await app.press(/^note\.txt/);
  async function enter(password) {
    app.fireEvent.changeText(await app.screen.findByTestId('viewer-password'), password);
    await app.press('Open');
  }
  await enter('sesame');
  await app.sees('Wrong password.');
  await enter('sésame');
  await app.sees(new RegExp(`${marker} inside`));
  expect([phone.handedOverFiles(), phone.findInStorage(marker)]).toEqual([[], []]);
});
