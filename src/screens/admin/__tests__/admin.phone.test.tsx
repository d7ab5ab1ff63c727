import { startBackend } from '../../../../e2e/support/backend';
import { launchSignedIn } from '../../../../testing/app';
import { phone } from '../../../../testing/phone';

let backend;

beforeEach(async () => void (backend = await startBackend()), 600_000);
afterEach(() => backend.dispose());

const ask = (route) => backend.api('admin').call('GET', route);

async function openSection(name) {
  const app = await launchSignedIn(backend, 'admin');
  await app.press('Admin policy');
  await app.press(name);
  return app;
}

test('the policy is changed field by field, and a number must be in its range', async () => {
  const app = await openSection('Policy');
  await app.press('Allow copying', 'switch');
  await app.screen.findByRole('switch', { name: 'Allow copying', checked: true });
  await app.press('Allow offline copies', 'switch');
  await app.sees('Offline copies are removed from all devices.');
  await app.press('Cancel');

  await app.press(/^Days offline at most/);
  for (const typed of ['31', '0', '1e1']) {
    await app.type('Days offline at most', typed);
    await app.press('Save');
    await app.screen.findByText('Enter a number from 1 to 30.');
  }
  expect(await ask('/policy')).toMatchObject({ offlineMaxDays: 14 });
  await app.type('Days offline at most', '٢٠');
  await app.press('Save');
  await app.sees('20');
  const changed = { allowCopy: true, allowOffline: true, offlineMaxDays: 20 };
  expect(await ask('/policy')).toMatchObject(changed);
});

test('a form keeps what was typed through a failure, and a secret is shown once', async () => {
  const app = await openSection('Users');
  await app.press(/^Test admin/);
  await app.press('Edit');
  await app.press('Administrator', 'switch');
  await app.press('Save');
  await app.sees('The organisation needs at least one active administrator.');
  await app.press('Cancel');

  await app.press('Add user');
  await app.type('Email', 'zoe@example.test');
  await backend.stop();
  await app.press('Save');
  await app.sees('Cannot reach the server. Check your connection.');
  await backend.start();
  await app.press('Save');
  const { children: password } = (await app.screen.findByTestId('Password')).props;
  expect(password).toMatch(/^(\w{4}-){3}\w{4}$/);
  await app.press('Done');
  await app.control(/^zoe@example.test/);
  expect(app.screen.queryByText(password)).toBeNull();
});

test('renaming a user leaves a role that changed meanwhile', async () => {
  const app = await openSection('Users');
  await app.press(/^Test member/);
  await app.press('Edit');
  const route = `/admin/users/${(await backend.api().me()).id}`;
  await backend.api('admin').call('PATCH', route, { role: 'admin' });
  await app.type('Name', 'Mia Lund');
  await app.press('Save');
  await app.control(/^Mia Lund/);
  expect(await backend.api().me()).toMatchObject({ displayName: 'Mia Lund', role: 'admin' });
});

test('requiring enrolment keeps this phone in, and a device is wiped from its sheet', async () => {
  const app = await openSection('Device management');
  await app.press('Require enrolment', 'switch');
  await app.press('Turn on');
  await app.screen.findByRole('switch', { name: 'Require enrolment', checked: true });
  await app.press('Back');
  await app.press('Devices');
  await app.press(/^member@example.test/);
  await app.press('Wipe');
  await app.sees(/^All company files are removed from the device/);
  await app.press('Wipe');
  await app.sees(/^Wipe requested ·/);
  await expect(backend.api().me()).rejects.toThrow('device_wiped');
});

test('Admin policy comes and goes with the role', async () => {
  const app = await launchSignedIn(backend);
  expect(app.screen.queryByText('Admin policy')).toBeNull();
  const route = `/admin/users/${(await backend.api().me()).id}`;
  await backend.api('admin').call('PATCH', route, { role: 'admin' });
  await app.press('Admin policy');
  await app.sees('Recorded actions');
  await backend.api('admin').call('PATCH', route, { role: 'member' });
  await app.sees('You do not have permission to do that.');
});

test('a member changes their password in Settings, and signs in with it', async () => {
  const app = await launchSignedIn(backend);
  const { member } = backend.accounts;
  const password = 'correct horse battery';
  await app.press('Settings');
  await app.press('Change password');
  await app.type('Current password', 'a wrong guess');
  await app.type('New password', password);
  await app.type('Repeat password', 'correct horse');
  await app.press('Save');
  await app.sees('The two passwords differ.');
  await app.type('Repeat password', password);
  await app.press('Save');
  await app.sees('Wrong password.');
  await app.type('Current password', member.password);
  await app.press('Save');
  await app.sees('Password changed.');
  await expect(backend.api().me()).rejects.toThrow('unauthenticated');

  await app.press('Sign out');
  await app.sees('Sign out?');
  await app.press('Sign out');
  phone.credentials = { ...member, password };
  await app.press('Sign in');
  await app.sees('Set a passcode');
});
