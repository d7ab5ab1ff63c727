import type { IssuedSecret } from '../../contract/identity';
import { administer, expect, sealedRecords, test } from '../container/steps';
import { button, heading, signIn, unlock } from '../support/app';

const management = '/admin/device-management';

test('an unenrolled browser is blocked by push, until an administrator enrols it', async ({
  page,
  backend,
  keptNote: _,
}) => {
  const admin = backend.api('admin');
  await admin.call('PATCH', management, { requireEnrolment: true });
  await expect(page.getByText('Device not enrolled')).toBeVisible();
  await expect.poll(() => sealedRecords(page, 'offline|cache|index')).toEqual([]);

  const { id } = await (await administer(backend)).record();
  await admin.call('PUT', `/admin/devices/${id}/enrolment`, { enrolled: true });
  await unlock(page);
  await expect(button(page, 'Settings')).toBeVisible();
});

test('a managed browser enrols itself with the token', async ({ page, backend }) => {
  const admin = backend.api('admin');
  await admin.call('PATCH', management, { requireEnrolment: true });
  const { secret } = await admin.call<IssuedSecret>('POST', `${management}/enrolment-token`);
  // The real answer needs a policy for the whole machine.
  await page.addInitScript(
    (config) => {
      const managed = { getManagedConfiguration: async () => config };
      Object.defineProperty(navigator, 'managed', { value: managed });
    },
    { enrolmentToken: secret, serial: 'PC-7' },
  );
  await signIn(page, backend);
  await expect(heading(page, 'Home')).toBeVisible();
  expect(await (await administer(backend)).record()).toMatchObject({
    serial: 'PC-7',
    enrolment: 'token',
  });
});
