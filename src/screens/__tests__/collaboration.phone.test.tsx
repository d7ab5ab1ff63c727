import { PDFDocument } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';
import { startBackend } from '../../../e2e/support/backend';
import { restartLater } from '../../../e2e/support/later';
import { launchApp, launchSignedIn, rowOf } from '../../../testing/app';
import { phone } from '../../../testing/phone';
import english from '../../locales/en.json';

const day = 24 * 60 * 60 * 1000;
let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

async function homeFiles(role = 'member') {
  const api = backend.api(role);
  const { files } = await api.list((await api.me()).homeFolderId);
  const read = async ({ id, name }) => [
    name,
    `${(await api.send('GET', `/files/${id}/content`)).bytes}`,
  ];
  return Promise.all(files.map(read));
}

async function addFile(role, name) {
  const api = backend.api(role);
  return api.upload((await api.me()).homeFolderId, name, 'Wear a helmet');
}

async function uploadToMyFiles(app) {
  await app.press(/^My files$/);
  await app.press('Upload here');
  await app.sees('Uploaded 1 file');
}

test('acceptance check 3: an uploaded PDF is listed, shown, and in Activity', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  await pdf.attach(new Uint8Array(randomBytes(2 * 2 ** 20)), 'noise.bin');
  const app = await launchSignedIn(backend);
  await app.press('Activity');
  await app.sees('No activity yet.');
  await app.press('Home');
  await app.open('My files');
  phone.filesToPick = [{ name: 'Plan.pdf', content: await pdf.save() }];
  await app.press('Upload');
  await app.press('Files');
  await app.control(rowOf('Plan.pdf', '2 MB'));

  await app.press('Activity');
  await app.press(rowOf('Plan.pdf', 'Uploaded by Test member'));
  await app.sees(/1 \/ 1/);
});

test('acceptance check 4: a 600 MB video from the photo library is refused unsent', async () => {
  const app = await launchSignedIn(backend);
  await app.open('My files');
  for (const [content, outcome] of [
    [600 * 2 ** 20, 'File exceeds the size limit.'],
    ['A short clip', /^12 B/],
  ] as const) {
    expect(phone.requests.filter(({ url }) => /\/(files|uploads)/.test(url))).toEqual([]);
    phone.filesToPick = [{ name: 'IMG_0001.MOV', content }];
    await app.press('Upload');
    await app.press('Photos and videos');
    await app.sees(outcome);
    expect(phone.files().filter((file) => file.includes('ImagePicker'))).toEqual([]);
  }
  expect(await homeFiles()).toEqual([['IMG_0001.MOV', 'A short clip']]);
});

test('acceptance check 7: a photo is sealed at once, outlasts a kill, and is uploaded', async () => {
  const before = await launchSignedIn(backend);
  await before.press('Capture');
  await before.press('Take photo');
  await before.control('Upload here');
  expect(phone.findInStorage('A crane at dawn')).toEqual([]);

  const app = await launchApp();
  await app.unlock();
  await app.press(/^Choose a folder for Photo /);
  await uploadToMyFiles(app);
  expect(await homeFiles()).toEqual([
    [expect.stringMatching(/^Photo .*\.jpg$/), 'A crane at dawn'],
  ]);
});

test('a refused permission is explained, and a video is kept when the app is left', async () => {
  const app = await launchSignedIn(backend);
  await app.container.setAutoLock(0);
  const allow = (setting) => {
    phone[setting] = true;
    phone.events.emit('change', 'active');
  };
  phone.cameraAllowed = phone.microphoneAllowed = false;
  await app.press('Capture');
  await app.sees(/needs the camera to take photos/);
  await app.press('Open system settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  allow('cameraAllowed');
  await app.press('Video', 'radio');
  await app.sees(/needs the microphone/);
  allow('microphoneAllowed');

  await app.press('Start recording');
  await app.control('Stop recording');
  phone.toBackground();
  await app.control('Upload here');
  phone.toForeground();
  await uploadToMyFiles(app);
  expect(await homeFiles()).toEqual([
    [expect.stringMatching(/^Video .*\.(mov|mp4)$/), 'A crane at dawn'],
  ]);
});

test('the shutter waits for its own camera, whatever the one before reports', async () => {
  const app = await launchSignedIn(backend);
  await app.press('Capture');
  await app.screen.findByRole('button', { name: 'Take photo', disabled: false });
  const { onCameraReady } = app.screen.UNSAFE_getByType(require('expo-camera').CameraView).props;
  const shutter = (disabled) => ({ name: 'Start recording', disabled });

  app.fireEvent.press(app.screen.getByRole('radio', { name: 'Video' }));
  require('@testing-library/react-native/pure').act(onCameraReady);
  expect(app.screen.queryByTestId('camera')).toBeNull();
  expect(app.screen.queryByRole('button', shutter(true))).not.toBeNull();
  await app.screen.findByRole('button', shutter(false));
});

test('a permission prompt does not lock an app that locks at once', async () => {
  const app = await launchSignedIn(backend);
  await app.waitFor(() => expect(phone.permissionsAsked).toEqual(['notificationsAllowed']));
  await app.container.setAutoLock(0);
  await app.press('Capture');
  await app.screen.findByRole('button', { name: 'Take photo', disabled: false });
  await app.press('Video', 'radio');
  await app.press('Start recording');
  await app.press('Stop recording');
  await app.control('Upload here');
  expect(phone.permissionsAsked.slice(1).sort()).toEqual(['cameraAllowed', 'microphoneAllowed']);
});

test('a capture that fills the disk says so, and leaves no part of itself', async () => {
  const app = await launchSignedIn(backend);
  await app.press('Capture');
  phone.freeBytes = 'A crane'.length;
  await app.press('Take photo');
  await app.sees(english.errors.storage_full);
  expect(phone.findInStorage('A crane')).toEqual([]);
});

test('acceptance check 8: a share until tomorrow is listed for the colleague, until it expires', async () => {
  await addFile('editor', 'Rules.txt');
  const sharer = await launchSignedIn(backend, 'editor');
  await sharer.open('My files');
  await sharer.choose('Rules.txt', 'Share');
  await sharer.press('Add people');
  await sharer.press(/Test member/);
  await sharer.press('Tomorrow', 'radio');
  await sharer.screen.findByRole('radio', { name: 'Tomorrow', checked: true });
  await sharer.press('Share');
  await sharer.sees(/^Can view · Until /);

  phone.reinstall();
  const colleague = await launchSignedIn(backend);
  await colleague.press('Shared with me', 'tab');
  await colleague.control(rowOf('Rules.txt'));

  await restartLater(backend, 2.1 * day);
  await colleague.sees(/^Files that colleagues share/);
});

test('a comment outlasts a lock unsent and unread, and a mention raises a notice', async () => {
  const file = await addFile('member', 'Rules.txt');
  const editor = await backend.api('editor').me();
  await backend.api().share(file.id, editor.id);
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.choose('Rules.txt', 'Comments');
  await app.type('Add a comment', 'Zebra? @edi');
  await app.press('Mention Test editor');
  await app.press('Close');
  await app.waitFor(async () =>
    expect(await app.container.workspace().settings.getItem('persist:app')).toContain(
      '@Test editor',
    ),
  );
  await app.container.lock();
  expect(phone.findInStorage('Zebra')).toEqual([]);
  await app.unlock();
  await app.choose('Rules.txt', 'Comments');
  await app.press('Send');
  await app.sees('Mentioned: Test editor');
  await app.press('Close');

  await app.container.setAutoLock(3600);
  phone.toBackground();
  const mentions = [(await backend.api().me()).id];
  await backend.api('editor').call('POST', `/files/${file.id}/comments`, { body: 'Yes', mentions });
  const notices = () => [...phone.notices.values()].map(({ body }) => body);
  await app.waitFor(() => expect(notices()).toContain('A colleague mentioned you.'));
  phone.toForeground();
  await app.press(/^Activity, A colleague/);
  await app.sees('Test editor mentioned you');
  await app.waitFor(() => expect(notices()).not.toContain('A colleague mentioned you.'));
});

test('an owner adds a member, and makes an external link where policy allows', async () => {
  await backend.api('admin').setPolicy({ allowExternalLinks: true });
  await addFile('member', 'Rules.txt');
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.press('Folder actions');
  await app.press('Members');
  await app.press('Add people');
  await app.press(/Test editor/);
  await app.press('Save');
  await app.control('Add people');
  await app.control('Remove Test editor');
  await app.sees('Owner');
  await app.press('Close');

  await app.choose('Rules.txt', 'Share');
  await app.press('External link');
  await app.press('Create link');
  const { value } = (await app.screen.findByDisplayValue(/\/links\//)).props;
  expect(await (await fetch(value)).text()).toBe('Wear a helmet');
});
