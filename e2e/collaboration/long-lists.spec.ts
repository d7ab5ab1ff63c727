import type { FileShares, FolderMember } from '../../contract/collaboration';
import { dialog } from '../browsing/support';
import { button, chooseAction, openPath, signIn } from '../support/app';
import { expect, test } from './support';

const teams = 60;

test('long lists of shares and of members are drawn as they scroll, and their last row works', async ({
  page,
  backend,
  api,
}) => {
  const { homeFolderId } = await api.me();
  const folder = await api.createFolder(homeFolderId, 'Tenders');
  const file = await api.upload(homeFolderId, 'Rules.txt', 'Wear a helmet');
  for (let number = 0; number < teams; number++) {
    const { id } = await backend
      .api('admin')
      .call<{ id: string }>('POST', '/admin/groups', { name: `Team ${number}` });
    await api.share(file.id, id);
    await api.call('PUT', `/folders/${folder.id}/members/${id}`, { permission: 'view' });
  }
  const { shares } = await api.call<FileShares>('GET', `/files/${file.id}/shares`);
  const { members } = await api.call<{ members: FolderMember[] }>(
    'GET',
    `/folders/${folder.id}/members`,
  );
  await signIn(page, backend);
  await openPath(page, 'My files');

  for (const [name, action, removal, listed] of [
    ['Rules.txt', 'Share', 'Revoke:', shares.map(({ recipient }) => recipient)],
    [
      'Tenders',
      'Members',
      'Remove',
      members.map(({ colleague }) => colleague).filter(({ email }) => !email),
    ],
  ] as const) {
    await chooseAction(page, name, action);
    const drawn = dialog(page).getByRole('button', { name: removal });
    await expect(drawn.first()).toBeVisible();
    expect(await drawn.count()).toBeLessThan(teams / 2);

    const last = button(page, `${removal} ${listed.at(-1)!.name}`);
    await drawn.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(last).toBeInViewport({ timeout: 1000 });
    }).toPass();
    await last.click();
    await expect(last).toBeHidden();
    await expect(button(page, `${removal} ${listed.at(-2)!.name}`)).toBeVisible();
    await button(page, 'Close').click();
  }
});
