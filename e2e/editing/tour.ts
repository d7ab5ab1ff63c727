// Visits every screen of versions and editing, in any language, from Home.
import { expect, type Page } from '@playwright/test';
import { sampleDocx, samplePdf, sampleXlsx } from '../../backend/demo/samples';
import type english from '../../src/locales/en.json';
import { button } from '../support/app';
import type { Backend } from '../support/backend';
import { showFile } from '../viewers/support/open';
import { teamFile } from './support';

const sections = [
  { heading: 'Before a lift', paragraphs: ['Check the slings and the ground. '.repeat(4)] },
];

export async function tourEditing(
  page: Page,
  backend: Backend,
  words: typeof english,
  visit: (screen: string) => Promise<void>,
) {
  const api = backend.api();
  const editor = page.getByTestId('editor');
  const press = (name: string) => button(page, name).last().click();
  const notes = await teamFile(
    backend,
    'Notes.txt',
    'Draft',
    'Wear a helmet.\nSign in at the gate.',
  );
  async function edit(name: string, content: string | Uint8Array) {
    await showFile(page, (await api.upload(notes.folderId, name, content)).id);
    await press(words.editing.title);
  }
  async function once(shown: ReturnType<Page['locator']>, screen: string) {
    await expect(shown.first()).toBeVisible();
    await visit(screen);
  }

  await showFile(page, notes.id);
  await press(words.versions.title);
  await once(page.getByText(words.versions.current), 'versions');
  await press(words.common.close);
  await press(words.editing.title);
  await editor.getByRole('textbox').fill('Wear a helmet.\nSign in at the north gate.');
  await visit('text');
  await api.uploadVersion(notes, 'Newer');
  await press(words.common.save);
  await once(page.getByText(words.conflict.title), 'conflict');
  await press(words.common.cancel);
  await button(editor, words.common.back).click();
  await once(page.getByText(words.editing.leaveQuestion), 'leave');
  await press(words.editing.keepDraft);
  await once(page.getByTestId('viewer').getByText('Newer', { exact: true }), 'unsaved');

  await edit('Lifting guide.docx', sampleDocx('Lifting guide', sections));
  await once(editor.getByText(words.editing.sections.body), 'paragraphs');
  await edit('Stock.xlsx', sampleXlsx({ Stock: [['Bolts', 4, '=B1*2']] }));
  await once(editor.getByText(words.editing.locked), 'cells');
  await edit('Minutes.rtf', '{\\rtf1 Agreed\\par}');
  await once(editor.getByText(words.editing.copyTitle), 'copy');
  await edit('Site.pdf', await samplePdf('Site', sections));
  await press(words.annotation.tools.note);
  await page.getByTestId('annotation-page').click({ position: { x: 200, y: 150 } });
  await editor.getByRole('textbox').fill('Which slings?');
  await visit('annotation');
  await button(editor, words.common.back).click();
  await press(words.editing.keepDraft);
  await button(page.getByTestId('viewer'), words.common.back).click();
  const drafts = page.getByText(words.settings.unsentUploads);
  await drafts.scrollIntoViewIfNeeded();
  await once(drafts, 'drafts');
}
