import type { Page } from '@playwright/test';
import type { Content } from '../../support/api';
import { openPath, signIn } from '../../support/app';
import type { Backend } from '../../support/backend';

/** Puts files in the member's own folder, signs in, and shows that folder. */
export async function browseTo(page: Page, backend: Backend, files: Record<string, Content>) {
  const api = backend.api();
  const { homeFolderId } = await api.me();
  const uploads = Object.entries(files).map(([name, bytes]) =>
    api.upload(homeFolderId, name, bytes),
  );
  const stored = await Promise.all(uploads);
  await signIn(page, backend);
  await openPath(page, 'My files');
  return stored;
}

/** The same for one file, which is then opened. */
export async function openNew(page: Page, backend: Backend, name: string, content: Content) {
  const [file] = await browseTo(page, backend, { [name]: content });
  await openPath(page, name);
  return file!;
}

/** Goes to a file's address as the browser's Forward does, with no reload and so no unlock. */
export async function showFile(page: Page, fileId: string) {
  const go = (address: string) =>
    page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
  await go('/app/');
  await page.getByTestId('viewer').waitFor({ state: 'detached' });
  await go(`/app/files/${fileId}`);
}
