import { startBackend } from '../../../e2e/support/backend';
import { killApp, launchApp, launchSignedIn, phonePasscode, rowOf } from '../../../testing/app';
import { phone } from '../../../testing/phone';
import german from '../../locales/de.json';

const day = 24 * 60 * 60 * 1000;
let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

/** The backend's record of the phone. */
async function deviceRecord() {
  const { headers } = phone.requests.findLast((request) => request.headers.authorization)!;
  return (
    await fetch(`${backend.origin}/devices/me/compliance`, {
      headers: { authorization: headers.authorization },
    })
  ).json();
}

async function withOfflineFile() {
  const api = backend.api();
  await api.upload((await api.me()).homeFolderId, 'Safety notes.txt', 'Wear a helmet');
  const app = await launchSignedIn(backend);
  await app.open('My files');
  await app.keepOffline('Safety notes.txt');
}

test('acceptance check 1: a fresh install signs in to an empty Home, and is compliant', async () => {
  const app = await launchApp();
  await app.type('Server address', backend.origin);
  await app.type('Organisation code', 'nobody');
  await app.press('Continue');
  await app.sees('Organisation not found.');

  await app.signIn(backend);
  for (const [view, empty] of [
    ['Recent', /^Files you open/],
    ['Favourites', /^Mark a file/],
    ['Shared with me', /^Files that colleagues share/],
    ['Offline', /^Make files or folders available/],
    ['New', /^Files that colleagues add/],
  ] as const) {
    await app.press(view, 'tab');
    await app.sees(empty);
  }
  expect(await deviceRecord()).toMatchObject({ compliance: 'compliant' });
});

test('acceptance check 2: a flagged device is blocked, and its offline files are gone', async () => {
  await withOfflineFile();
  const route = `/admin/devices/${(await deviceRecord()).deviceId}/compliance`;
  const copies = () => phone.files().filter((file) => file.includes('/offline/'));
  expect(copies()).not.toEqual([]);
  await killApp();
  await backend
    .api('admin')
    .call('PUT', route, { compliance: 'noncompliant', reason: 'Device not enrolled' });

  const app = await launchApp();
  await app.sees('Access blocked');
  await app.sees('Device not enrolled');
  await app.waitFor(() => expect(copies()).toEqual([]));
  await app.press('Retry');
  await app.sees(/still blocked/);

  await backend.api('admin').call('PUT', route, { compliance: 'compliant', reason: null });
  await app.unlock();
  await app.press('Offline', 'tab');
  await app.sees(/^Make files or folders available/);
});

test('acceptance check 5: in airplane mode an offline file is found and opens', async () => {
  await withOfflineFile();
  phone.setAirplaneMode(true);
  const app = await launchApp();
  await app.unlock();
  await app.type('Search files', 'safety');
  await app.sees(/Searching this device only/);
  await app.open('Safety notes.txt');
  await app.sees(/Wear a helmet/);
});

test('acceptance check 6: a copy past its days is stale and does not open offline', async () => {
  await backend.api('admin').setPolicy({ offlineMaxDays: 1 });
  await withOfflineFile();
  phone.setAirplaneMode(true);
  await killApp();
  phone.passTime(2 * day);

  const app = await launchApp();
  await app.unlock();
  await app.press('Offline', 'tab');
  await app.press(rowOf('Safety notes.txt', 'Stale, reconnect to refresh'));
  await app.waitFor(() =>
    app.within(app.screen.getByTestId('viewer')).getByText('Stale, reconnect to refresh'),
  );
  expect(app.screen.queryByText(/Wear a helmet/)).toBeNull();
});

test('acceptance check 11: German stays after a restart', async () => {
  const before = await launchSignedIn(backend);
  await before.press('Settings');
  await before.press(/^Language/);
  await before.press('Deutsch', 'radio');
  await before.sees('Einstellungen');

  const app = await launchApp();
  await app.type(german.unlock.passcode, phonePasscode);
  await app.press(german.unlock.action);
  await app.sees(german.home.empty.recent);
  await app.control(rowOf(german.home.myFiles));
});
