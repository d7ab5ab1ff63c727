import { sampleZip } from '../../../backend/demo/samples';
import { startBackend } from '../../../e2e/support/backend';
import { launchSignedIn, rowOf } from '../../../testing/app';
import { phone } from '../../../testing/phone';

let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

/** A dialog's window takes the press before the app hears of it. */
function pressBack(app) {
  const { DeviceEventEmitter, Modal } = require('react-native');
  const dialog = app.screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (dialog) return app.fireEvent(dialog, 'requestClose');
  require('@testing-library/react-native/pure').act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}

async function inMyFiles(files) {
  const api = backend.api();
  const { homeFolderId } = await api.me();
  for (const [name, content] of Object.entries(files))
    await api.upload(homeFolderId, name, content);
  const app = await launchSignedIn(backend);
  const leftApp = jest.spyOn(require('react-native').BackHandler, 'exitApp').mockImplementation();
  await app.open('My files');
  const back = () => pressBack(app);
  const viewerCloses = () =>
    app.waitFor(() => expect(app.screen.queryByTestId('viewer')).toBeNull());
  return { app, back, leftApp, viewerCloses };
}

test('Back closes a sheet, the selection, the search, the folder and a tab, then the app', async () => {
  const { app, back, leftApp } = await inMyFiles({ 'Plan.txt': 'one', 'Rota.txt': 'two' });
  await app.control(rowOf('Rota.txt'));
  await app.type(/^Search/, 'plan');
  await app.losesSightOf('Rota.txt');
  await app.longPress(rowOf('Plan.txt'));
  await app.press('Actions for the selection');
  await app.control('Move');

  back();
  await app.losesSightOf('Move');
  await app.sees('1 selected');
  back();
  await app.losesSightOf('1 selected');
  await app.screen.findByDisplayValue('plan');
  back();
  await app.control(rowOf('Rota.txt'));
  back();
  await app.control(rowOf('My files'));

  await app.press('Settings');
  await app.control('Sign out');
  back();
  await app.control(rowOf('My files'));
  expect(leftApp).not.toHaveBeenCalled();
  back();
  expect(leftApp).toHaveBeenCalledTimes(1);
});

test('Back climbs out of a zip one step at a time', async () => {
  const zip = Buffer.from(sampleZip({ 'Site/Log.txt': 'Poured the slab' }));
  const { app, back, viewerCloses } = await inMyFiles({ 'Pack.zip': zip });
  await app.open('Pack.zip');
  await app.press(/^Site/);
  await app.press(/^Log\.txt/);
  await app.sees(/Poured the slab/);

  back();
  await app.losesSightOf(/Poured the slab/);
  await app.control(/^Log\.txt/);
  back();
  await app.losesSightOf('Log.txt');
  await app.control(/^Site/);
  back();
  await viewerCloses();
  await app.control(rowOf('Pack.zip'));
});

test('Back asks before it drops typed text, and does not lead past a lock', async () => {
  const { app, back, leftApp } = await inMyFiles({ 'Plan.txt': 'one' });
  await app.open('Plan.txt');
  await app.press('Edit');
  await app.type('Text', 'mine');

  back();
  await app.sees('Close without saving?');
  back();
  await app.losesSightOf('Close without saving?');
  back();
  await app.press('Keep for later');
  await app.sees('You have unsaved changes to this file.');

  await app.container.lock();
  await app.sees('Unlock Satchel');
  back();
  expect(leftApp).toHaveBeenCalledTimes(1);
  await app.unlock();
  await app.sees('You have unsaved changes to this file.');
  back();
  await app.control(rowOf('Plan.txt'));
});

test('Back ends a recording and keeps it', async () => {
  const app = await launchSignedIn(backend);
  await app.press('Capture');
  await app.press('Video', 'radio');
  await app.press('Start recording');
  await app.control('Stop recording');
  pressBack(app);
  await app.control('Upload here');
  expect(phone.findInStorage('A crane at dawn')).toEqual([]);
  expect(await app.container.countUnsentUploads()).toBe(1);
});
