import { readdir } from 'node:fs/promises';
import { startTestGateway } from '../../backend/gateway/testing';
import { startFileServer } from '../../scripts/partners/file-servers';
import { button, keepOffline, openPath, row, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { viewer } from '../viewers/support/viewer';

const offNetwork = 'Internal content unavailable off network';

test('a stopped gateway shows the off-network message, deletes nothing, and recovers unaided', async ({
  page,
  backend,
  api,
  homeFolderId,
}, info) => {
  const server = await startFileServer('webdav');
  const admin = backend.api('admin');
  const allow = [`127.0.0.1:${server.port}`];
  const gateway = await startTestGateway({ origin: backend.origin, admin, allow });
  const shot = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
  try {
    await server.put('kept.txt', 'Kept on the device');
    await server.put('other.txt', 'Only at the source');
    const entry = { kind: 'internal', name: 'Archive', needsVpn: true, ...server.connection };
    const { rootFolderId } = await admin.call<{ rootFolderId }>(
      'POST',
      '/admin/repositories',
      entry,
    );
    const { id } = await api.me();
    await admin.call('PUT', `/folders/${rootFolderId}/members/${id}`, { permission: 'edit' });
    await api.upload(homeFolderId, 'cloud.txt', 'In the cloud');
    await api.list(rootFolderId);
    await signIn(page, backend);

    server.freeze();
    await openPath(page, 'Archive');
    await expect(page.getByText('Connecting securely…')).toBeVisible();
    await shot('connecting');
    server.thaw();
    await expect(page.getByText('2 items', { exact: true }).last()).toBeVisible();
    await keepOffline(page, 'kept.txt');

    await gateway.stop();
    await button(page, 'Back').click();
    await openPath(page, 'My files', 'cloud.txt');
    await expect(viewer(page)).toContainText('In the cloud');
    await page.goBack();
    await page.goBack();
    await openPath(page, 'Archive');
    await expect(page.getByText(offNetwork)).toBeVisible();
    await expect(row(page, 'kept.txt')).toHaveAccessibleName(/, Available offline/);
    await shot('off-network');
    await openPath(page, 'kept.txt');
    await expect(viewer(page)).toContainText('Kept on the device');
    await page.goBack();
    await openPath(page, 'other.txt');
    await expect(page.getByTestId('viewer-failure')).toContainText(offNetwork);
    await shot('viewer');
    await page.goBack();
    await expect(page.getByText(offNetwork)).toHaveCount(1);

    await server.put('added meanwhile.txt');
    await gateway.start();
    await expect(row(page, 'added meanwhile.txt')).toBeVisible();
    await expect(page.getByText(offNetwork)).toBeHidden();
    await openPath(page, 'other.txt');
    await expect(viewer(page)).toContainText('Only at the source');
    expect(await readdir(server.folder)).toHaveLength(3);
  } finally {
    await gateway.stop();
    await server.close();
  }
});
