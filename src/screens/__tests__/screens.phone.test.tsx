import { startBackend } from '../../../e2e/support/backend';
import { launchApp, launchSignedIn, rowOf } from '../../../testing/app';
import { phone } from '../../../testing/phone';
import { writeSetupCode } from '../../lib/setup-code';

let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

test('a scanned code fills in Server setup', async () => {
  const app = await launchApp();
  await app.press('Scan set-up code');
  await app.waitFor(() => {
    phone.showCodeToCamera('https://example.com/menu');
    app.screen.getByText('That is not a Satchel set-up code.');
  });
  phone.showCodeToCamera(
    writeSetupCode({ server: backend.origin, organisation: backend.organisation }),
  );
  await app.screen.findByDisplayValue(backend.origin);
  await app.press('Continue');
  await app.sees('Example Ltd');
});

test('files are uploaded, renamed, tagged, moved, deleted and restored', async () => {
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.sees('No files yet. Upload or capture to start.');

  phone.filesToPick = [{ name: 'film.mp4', content: 600 * 2 ** 20 }];
  await app.press('Upload');
  await app.press('Files');
  await app.sees('File exceeds the size limit.');
  expect(phone.requests.filter(({ url }) => url.endsWith('/files'))).toEqual([]);

  phone.filesToPick = [{ name: 'draft.txt', content: 'text' }];
  await app.press('Upload');
  await app.press('Files');
  await app.choose('draft.txt', 'Rename');
  await app.type('Name', 'final.txt');
  await app.press('Save');
  await app.choose('final.txt', 'Tags');
  await app.type('Add a tag', 'crane');
  await app.press('Save');
  await app.losesSightOf('Add a tag');
  await app.choose('final.txt', 'Details');
  await app.sees('crane');
  await app.press('Close');

  await app.press('New folder');
  await app.type('Name', 'Archive');
  await app.press('Create');
  await app.longPress(rowOf('final.txt'));
  await app.sees('1 selected');
  await app.losesSightOf('Create');
  await app.press('Actions for the selection');
  await app.press('Move');
  await app.sees(/^Already in this folder/);
  await app.press('Archive');
  await app.sees('No subfolders.');
  await app.press('Move here');
  await app.sees('Moved 1 item to Archive');

  await app.open('Archive');
  await app.choose('final.txt', 'Delete');
  await app.sees('Deleted final.txt');
  await app.press('Settings');
  await app.press('Deleted files');
  await app.press('Restore final.txt');
  await app.sees('Nothing has been deleted lately.');
});

test('an upload waits for the network, and sign-out warns of it', async () => {
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.control('Upload');
  phone.setAirplaneMode(true);
  phone.filesToPick = [{ name: 'site log.txt', content: 'text' }];
  await app.press('Upload');
  await app.press('Files');
  await app.sees('Queued until you are online');

  await app.press('Settings');
  await app.press('Sign out');
  await app.sees('1 upload has not been sent and will be lost.');
  await app.press('Cancel');
  phone.setAirplaneMode(false);
  await app.press('Home');
  await app.control(rowOf('site log.txt'));

  await app.press('Settings');
  await app.press('Sign out');
  await app.sees('Sign out?');
  await app.press('Sign out');
  await app.control('Sign in');
});

test('downloads wait for Wi-Fi when asked to, and can be paused', async () => {
  const api = backend.api();
  await api.upload((await api.me()).homeFolderId, 'manual.txt', 'text');
  const app = await launchSignedIn(backend);
  await app.press('Settings');
  await app.press(/^Wi-Fi only/, 'switch');
  await app.screen.findByRole('switch', { name: /^Wi-Fi only/, checked: true });
  phone.connect('CELLULAR');
  await app.press('Home');
  await app.open('My files');
  await app.choose('manual.txt', 'Make available offline');
  await app.sees('Waiting for Wi-Fi');
  await app.sees('Waiting to download');
  await app.press('Pause downloads');
  await app.sees('Paused');
  phone.connect('WIFI');
  await app.press('Resume downloads');
  await app.control(rowOf('manual.txt', 'Available offline'));
});

test('a lock removes every name, and unlocking leads back to the folder', async () => {
  const api = backend.api();
  await api.upload((await api.me()).homeFolderId, 'salaries.txt', 'text');
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.choose('salaries.txt', 'Details');
  phone.toBackground();
  phone.passTime(60 * 60 * 1000);
  phone.toForeground();
  await app.sees('Unlock Satchel');
  const checks = () => phone.requests.filter(({ url }) => url.endsWith('/compliance')).length;
  const before = checks();
  phone.receiveNotification();
  await app.waitFor(() => expect(checks()).toBeGreaterThan(before));
  expect(app.screen.queryAllByText(/salaries/, { includeHiddenElements: true })).toEqual([]);

  await app.unlock('000000');
  await app.sees('Wrong passcode.');
  await app.sees(/^9 attempts left/);
  await app.press('Forgot passcode');
  await app.press('Sign in');
  await app.setPasscode('135791');
  await app.control(rowOf('salaries.txt'));
});

test('Settings turns on biometrics, and shows what the device reports', async () => {
  phone.biometrics = 'notEnrolled';
  const app = await launchSignedIn(backend);
  phone.toBackground();
  phone.biometrics = 'accepts';
  phone.toForeground();
  await app.press('Settings');
  await app.press('What this device reports');
  await app.sees('Not available');
  await app.press('Close');
  await app.press('Set up a phone');
  await app.sees(backend.origin);
  await app.press('Close');
  await app.press(/^Clear cache/);
  await app.sees('Cache cleared.');
  await app.press('Unlock with biometrics', 'switch');
  await app.screen.findByRole('switch', { name: 'Unlock with biometrics', checked: true });

  const restarted = await launchApp();
  await restarted.control(rowOf('My files'));
  expect(phone.biometricPrompts).toContain('Unlock Satchel');
});

test('a tablet shows side bar, list and Viewer together', async () => {
  const api = backend.api();
  await api.upload((await api.me()).homeFolderId, 'rota.txt', 'Monday');
  const app = await launchApp({ width: 1180, height: 820 });
  await app.signIn(backend);
  await app.open('My files', 'rota.txt');
  await app.sees(/Monday/);
  await app.control(rowOf('rota.txt'));
  await app.sees('Satchel');
});
